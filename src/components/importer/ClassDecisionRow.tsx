import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../i18n/formatText';
import type {
  ImportClass,
  ImportClassDecision,
  SchoolClass,
} from '../../services/generated';
import { useDates } from '../../store/DatesContext';
import { IconBox } from '../common/IconBox';
import { OptionRow } from './OptionRow';

const appearancesByAction = {
  create: { icon: 'plus', tone: 'primary' },
  map: { icon: 'school-outline', tone: 'success' },
  none: { icon: 'account-outline', tone: 'warning' },
  skip: { icon: 'minus-circle-outline', tone: 'neutral' },
} as const;

interface ClassDecisionRowProps {
  importClass: ImportClass;
  storedClasses: SchoolClass[];
  onDecide: (decision: ImportClassDecision) => void;
}

/** An option's value is an action, or the id of the class to map to. */
function parseDecision(value: string): ImportClassDecision {
  return value === 'create' || value === 'none' || value === 'skip'
    ? { action: value }
    : { action: 'map', classId: value };
}

export function ClassDecisionRow({
  importClass: { name, rowCount, canCreate, decision },
  storedClasses,
  onDecide,
}: ClassDecisionRowProps) {
  const { t } = useTranslation();
  const dates = useDates();
  const { action, classId } = decision;
  const appearance = appearancesByAction[action];
  const buildOption = (value: 'create' | 'none' | 'skip') => ({
    value,
    label: t(`importer.classes.options.${value}`),
  });
  const classOptions = storedClasses
    .filter(({ isArchived }) => !isArchived)
    .map(({ id, name: label, weekdays, startTime }) => ({
      value: id,
      label,
      description: joinDetails(dates.formatWeekdays(weekdays), startTime),
    }));
  const mappedClass = classOptions.find(({ value }) => value === classId);

  return (
    <OptionRow
      title={name || t('importer.classes.unnamed')}
      subtitle={t('common.learnerCount', { count: rowCount })}
      leading={<IconBox {...appearance} />}
      pill={{
        tone: appearance.tone,
        label:
          mappedClass && mappedClass.label !== name
            ? mappedClass.label
            : t(`importer.classes.states.${action}`),
      }}
      options={[
        ...(canCreate ? [buildOption('create')] : []),
        ...classOptions,
        buildOption('none'),
        buildOption('skip'),
      ]}
      value={action === 'map' ? classId : action}
      onSelect={value => onDecide(parseDecision(value))}
    />
  );
}
