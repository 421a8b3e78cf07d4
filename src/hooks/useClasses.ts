import { useMutation, useQuery } from '@tanstack/react-query';

import { getClassesResource } from '../services/cache/resources';
import type { SchoolClass } from '../services/generated';
import {
  archiveClassMutation,
  createClassMutation,
  deleteClassMutation,
  deleteClassScheduleMutation,
  getClassSettingsOptions,
  restoreClassMutation,
  updateClassMutation,
} from '../services/generated/@tanstack/react-query.gen';
import { useMembership } from '../store/AccountContext';
import type { QueryState } from '../types/query';
import { useCachedResource, useCachedValue } from './useCachedResource';

/** Returns the membership's classes, archived ones included. */
export function useClasses(): QueryState<SchoolClass[]> {
  const query = useCachedResource(getClassesResource(useMembership().id));
  return { ...query, data: query.data?.items };
}

/** Returns the classes that are not archived: all of them, or only `classId`. */
export function useActiveClasses(classId?: string): SchoolClass[] {
  return (useClasses().data ?? []).filter(
    ({ id, isArchived }) => !isArchived && (!classId || id === classId),
  );
}

/** Returns a class from the cached list, with no request. */
export function useClass(classId: string | undefined): SchoolClass | undefined {
  const classes = useCachedValue(getClassesResource(useMembership().id));
  return classes?.items.find(({ id }) => id === classId);
}

export function useCanAddLearners(classId: string): boolean {
  const isArchived = useClass(classId)?.isArchived;
  return useMembership().role === 'admin' && !isArchived;
}

/** Nothing stays cached, so that an editor never starts from old settings. */
export function useClassSettings(classId: string) {
  return useQuery({
    ...getClassSettingsOptions({ path: { classId } }),
    gcTime: 0,
  });
}

export function useClassMutations() {
  return {
    createClass: useMutation(createClassMutation()).mutateAsync,
    updateClass: useMutation(updateClassMutation()).mutateAsync,
    archiveClass: useMutation(archiveClassMutation()).mutateAsync,
    restoreClass: useMutation(restoreClassMutation()).mutateAsync,
    deleteClass: useMutation(deleteClassMutation()).mutateAsync,
    deleteSchedule: useMutation(deleteClassScheduleMutation()).mutateAsync,
  };
}
