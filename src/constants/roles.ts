import type { Role } from '../services/generated';

export const ALL_ROLES: readonly Role[] = ['admin', 'teacher', 'learner'];
export const STAFF_ROLES: readonly Role[] = ['admin', 'teacher'];
