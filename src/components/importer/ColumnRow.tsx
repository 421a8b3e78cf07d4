import { useTranslation } from 'react-i18next';

import type { ImportField } from '../../services/generated';
import { vImportField } from '../../services/generated/valibot.gen';
import { joinCells } from './importText';
import { OptionRow } from './OptionRow';

const tonesByField = {
  name: 'primary',
  firstName: 'primary',
  lastName: 'primary',
  class: 'info',
  contact: 'success',
  ignored: 'neutral',
} as const;

interface ColumnRowProps {
  heading: string;
  sample: string | undefined;
  field: ImportField;
  onSelect: (field: ImportField) => void;
}

export function ColumnRow({
  heading,
  sample,
  field,
  onSelect,
}: ColumnRowProps) {
  const { t } = useTranslation();
  return (
    <OptionRow
      title={heading}
      subtitle={joinCells([sample])}
      pill={{ label: t(`importer.fields.${field}`), tone: tonesByField[field] }}
      options={vImportField.options.map(value => ({
        value,
        label: t(`importer.fields.${value}`),
      }))}
      value={field}
      onSelect={onSelect}
    />
  );
}
