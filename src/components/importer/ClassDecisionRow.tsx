import { useTranslation } from 'react-i18next';

import type {
  ImportClass,
  ImportClassDecision,
} from '../../services/generated';
import { IconBox } from '../common/IconBox';
import type { Option } from '../common/OptionSheet';
import { OptionRow } from './OptionRow';

const appearancesByAction = {
  create: { icon: 'plus', tone: 'primary' },
  map: { icon: 'school-outline', tone: 'success' },
  none: { icon: 'account-outline', tone: 'warning' },
  skip: { icon: 'minus-circle-outline', tone: 'neutral' },
} as const;

interface ClassDecisionRowProps {
  importClass: ImportClass;
  classOptions: Option<string>[];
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
  classOptions,
  onDecide,
}: ClassDecisionRowProps) {
  const { t } = useTranslation();
  const { action, classId } = decision;
  const appearance = appearancesByAction[action];
  const buildOption = (value: 'create' | 'none' | 'skip') => ({
    value,
    label: t(`importer.classes.options.${value}`),
  });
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
