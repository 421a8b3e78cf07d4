import type { Platform } from '../platform';
import type { Services } from '../services/startServices';
import { createRequiredContext } from './createRequiredContext';

export const [ServicesContext, useServices] =
  createRequiredContext<Services>('ServicesContext');

export function usePlatform(): Platform {
  return useServices().platform;
}
