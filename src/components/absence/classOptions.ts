import type { AttendanceClass } from '../../services/generated';
import type { Option } from '../common/OptionSheet';

/** Returns an option for each class that is not archived, after one with the value '' for all of them. */
export function listClassOptions(
  allClassesLabel: string,
  classes: readonly (AttendanceClass & { isArchived?: boolean })[] = [],
): Option<string>[] {
  return [
    { value: '', label: allClassesLabel },
    ...classes
      .filter(({ isArchived }) => !isArchived)
      .map(({ id, name }) => ({ value: id, label: name })),
  ];
}
