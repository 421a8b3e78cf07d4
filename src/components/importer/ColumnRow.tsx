import { useTranslation } from 'react-i18next';

import type { ImportField } from '../../services/generated';
import { vImportField } from '../../services/generated/valibot.gen';
import { joinCells } from './importText';
import { OptionRow } from './OptionRow';

const SAMPLE_COUNT = 2;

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
  cells: string[];
  field: ImportField;
  onSelect: (field: ImportField) => void;
}

export function ColumnRow({ heading, cells, field, onSelect }: ColumnRowProps) {
  const { t } = useTranslation();
  return (
    <OptionRow
      title={heading}
      subtitle={joinCells(
        [...new Set(cells)].filter(Boolean).slice(0, SAMPLE_COUNT),
      )}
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
