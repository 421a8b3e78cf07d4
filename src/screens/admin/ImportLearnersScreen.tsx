import { useState } from 'react';

import { ImportResult } from '../../components/importer/ImportResult';
import { ImportWizard } from '../../components/importer/ImportWizard';
import { SourcePicker } from '../../components/importer/SourcePicker';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ImportSheet, ImportSummary } from '../../services/generated';

export function ImportLearnersScreen() {
  const [pastedText, setPastedText] = useState('');
  const [sheets, setSheets] = useState<ImportSheet[]>();
  const [summary, setSummary] = useState<ImportSummary>();
  useDiscardGuard({ isDirty: !!sheets || !!pastedText });

  function showResult(result: ImportSummary) {
    setSummary(result);
    setSheets(undefined);
    setPastedText('');
  }

  if (summary) {
    return (
      <ImportResult summary={summary} onRestart={() => setSummary(undefined)} />
    );
  }
  return sheets ? (
    <ImportWizard
      sheets={sheets}
      onCancel={() => setSheets(undefined)}
      onImported={showResult}
    />
  ) : (
    <SourcePicker
      pastedText={pastedText}
      onChangeText={setPastedText}
      onRead={setSheets}
    />
  );
}
