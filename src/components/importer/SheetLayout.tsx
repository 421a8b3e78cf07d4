import { useTranslation } from 'react-i18next';

import type {
  ImportColumn,
  ImportField,
  ImportSheet,
} from '../../services/generated';
import { RowGroup } from '../common/Card';
import { SwitchRow } from '../common/SwitchRow';
import { TextField } from '../common/TextField';
import { Section } from '../layout/Section';
import { ColumnRow } from './ColumnRow';
import { joinCells } from './importText';
import { OptionRow } from './OptionRow';

const FIRST_ROW_OPTION_COUNT = 25;

interface SheetEditorProps {
  sheet: ImportSheet;
  onChange: (changes: Partial<ImportSheet>) => void;
}

/** How one sheet is read: its columns, its first learner and its class. */
export function SheetLayout({
  sheet,
  canSkip,
  onChange,
}: SheetEditorProps & { canSkip: boolean }) {
  const { t } = useTranslation();
  const { columns, firstRowIndex, isSkipped } = sheet;
  const rowCountText = t('importer.rowCount', {
    count: sheet.rowNumbers.length - firstRowIndex,
  });

  function setField(target: ImportColumn, field: ImportField) {
    onChange({
      columns: columns.map(column =>
        column === target ? { ...column, field } : column,
      ),
    });
  }

  return (
    <Section title={canSkip ? sheet.name : rowCountText}>
      <RowGroup>
        {canSkip && (
          <SwitchRow
            title={t('importer.columns.includeSheet')}
            subtitle={rowCountText}
            isChecked={!isSkipped}
            onPress={() => onChange({ isSkipped: !isSkipped })}
          />
        )}
        {!isSkipped &&
          columns.map((column, index) => (
            <ColumnRow
              key={index}
              heading={
                column.cells[firstRowIndex - 1] ||
                t('importer.columns.unnamed', { number: index + 1 })
              }
              sample={column.cells.slice(firstRowIndex).find(Boolean)}
              field={column.field}
              onSelect={field => setField(column, field)}
            />
          ))}
      </RowGroup>
      {!isSkipped && <SheetOptions sheet={sheet} onChange={onChange} />}
    </Section>
  );
}

function SheetOptions({ sheet, onChange }: SheetEditorProps) {
  const { t } = useTranslation();
  const classColumn = sheet.columns.find(({ field }) => field === 'class');
  return (
    <>
      <RowGroup>
        <FirstRowPicker sheet={sheet} onChange={onChange} />
        {classColumn?.cells.includes('', sheet.firstRowIndex) && (
          <SwitchRow
            title={t('importer.columns.fillDown')}
            subtitle={t('importer.columns.fillDownHint')}
            isChecked={sheet.fillsClassDown}
            onPress={() => onChange({ fillsClassDown: !sheet.fillsClassDown })}
          />
        )}
      </RowGroup>
      {!classColumn && (
        <TextField
          label={t('importer.columns.className')}
          hint={t('importer.columns.classNameHint')}
          icon="school-outline"
          returnKeyType="done"
          value={sheet.className}
          onChangeText={className => onChange({ className })}
        />
      )}
    </>
  );
}

function FirstRowPicker({ sheet, onChange }: SheetEditorProps) {
  const { t } = useTranslation();
  const options = sheet.rowNumbers
    .slice(0, FIRST_ROW_OPTION_COUNT)
    .map((number, index) => ({
      value: index,
      label: t('importer.rowNumber', { number }),
      description: joinCells(
        sheet.columns.slice(0, 3).map(({ cells }) => cells[index]),
      ),
    }));
  return (
    <OptionRow
      title={t('importer.columns.firstRow')}
      subtitle={options[sheet.firstRowIndex]?.label}
      options={options}
      value={sheet.firstRowIndex}
      onSelect={firstRowIndex => onChange({ firstRowIndex })}
    />
  );
}
