import { useClasses } from '../../hooks/useClasses';
import { useDates } from '../../store/DatesContext';
import type { Option } from '../common/OptionSheet';
import { describeSchedule } from './ClassRow';

/** Returns the classes that accept enrolments, as the options of a select field. */
export function useClassOptions(): Option<string>[] {
  const dates = useDates();
  return (useClasses().data ?? [])
    .filter(({ isArchived }) => !isArchived)
    .map(schoolClass => ({
      value: schoolClass.id,
      label: schoolClass.name,
      description: describeSchedule(dates, schoolClass),
    }));
}
