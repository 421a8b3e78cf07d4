import { useSwitcher } from '../store/SwitcherContext';

/**
 * Returns a function that puts a membership on screen, after device authentication or the password
 * where a child may hold the phone. It resolves to false if that fails or the user has no such
 * membership. A switch remounts navigation, and so unmounts the caller.
 */
export function useSwitchMembership(): (
  membershipId: string,
) => Promise<boolean> {
  return useSwitcher().switchMembership;
}
