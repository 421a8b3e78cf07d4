import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { ImportField, ImportSheet } from '../../services/generated';
import { AppText } from '../common/AppText';
import { renderFormScrollView } from '../layout/FormScrollView';
import { SheetLayout } from './SheetLayout';
import { StepBody, type StepProps } from './StepBody';

const NAME_FIELDS: ImportField[] = ['name', 'firstName', 'lastName'];

function hasNameColumn({ isSkipped, columns }: ImportSheet): boolean {
  return !isSkipped && columns.some(({ field }) => NAME_FIELDS.includes(field));
}

export function ColumnsStep({ editor, ...navigation }: StepProps) {
  const { t } = useTranslation();
  const { sheets } = editor.draft;

  function updateSheet(target: ImportSheet, changes: Partial<ImportSheet>) {
    editor.updateDraft({
      sheets: sheets.map(sheet =>
        sheet === target ? { ...sheet, ...changes } : sheet,
      ),
    });
  }

  return (
    <StepBody
      {...navigation}
      blockedReason={
        !sheets.some(hasNameColumn) && t('importer.columns.nameRequired')
      }
    >
      <FlatList
        data={sheets}
        keyExtractor={({ name }) => name}
        renderItem={({ item: sheet }) => (
          <SheetLayout
            sheet={sheet}
            canSkip={sheets.length > 1}
            onChange={changes => updateSheet(sheet, changes)}
          />
        )}
        ListHeaderComponent={
          <AppText color="textMuted">{t('importer.columns.intro')}</AppText>
        }
        initialNumToRender={3}
        windowSize={5}
        removeClippedSubviews={false}
        renderScrollComponent={renderFormScrollView}
        contentContainerStyle={styles.content}
      />
    </StepBody>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, gap: spacing.md },
});
