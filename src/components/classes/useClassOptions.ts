import { useActiveClasses } from '../../hooks/useClasses';
import { useDates } from '../../store/DatesContext';
import type { Option } from '../common/OptionSheet';
import { describeSchedule } from './ClassRow';

/** Returns the active classes as options, after one whose value is '' if `emptyLabel` is given. */
export function useClassOptions(emptyLabel?: string): Option<string>[] {
  const dates = useDates();
  const options = useActiveClasses().map(schoolClass => ({
    value: schoolClass.id,
    label: schoolClass.name,
    description: describeSchedule(dates, schoolClass),
  }));
  return emptyLabel ? [{ value: '', label: emptyLabel }, ...options] : options;
}
