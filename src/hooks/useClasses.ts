import { getClassesResource } from '../services/cache/resources';
import type { SchoolClass } from '../services/generated';
import { useMembership } from '../store/AccountContext';
import type { QueryState } from '../types/query';
import { useCachedResource, useCachedValue } from './useCachedResource';

/** Returns the membership's classes, archived ones included. */
export function useClasses(): QueryState<SchoolClass[]> {
  const query = useCachedResource(getClassesResource(useMembership().id));
  return { ...query, data: query.data?.items };
}

/** Returns a class from the cached list, with no request. */
export function useClass(classId: string | undefined): SchoolClass | undefined {
  const classes = useCachedValue(getClassesResource(useMembership().id));
  return classes?.items.find(({ id }) => id === classId);
}
