import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_IMPORT_BYTES } from '../../constants/uploadLimits';
import { useReadImportSource } from '../../hooks/useImport';
import type { LocalFile } from '../../platform/files';
import type { ImportSheet } from '../../services/generated';
import { usePlatform } from '../../store/ServicesContext';
import { Banner } from '../common/Banner';
import { EmptyState } from '../common/EmptyState';
import { ErrorBanner } from '../common/ErrorBanner';
import { IconNote } from '../common/IconNote';
import { ProgressBar } from '../common/ProgressBar';
import { SegmentedControl } from '../common/SegmentedControl';
import { TextField } from '../common/TextField';
import { SubmitButton } from '../form/SubmitButton';
import { Screen, ScreenBody } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';
import { ExampleTable } from './ExampleTable';

const TABS = ['file', 'paste'] as const;

interface FileTabProps {
  onRead: (sheets: ImportSheet[]) => void;
}

interface PasteTabProps extends FileTabProps {
  pastedText: string;
  onChangeText: (text: string) => void;
}

export function SourcePicker(props: PasteTabProps) {
  const { t } = useTranslation();
  const [tab, setTab] = useState(props.pastedText ? TABS[1] : TABS[0]);
  return (
    <Screen
      title={t('importer.title')}
      headerAccessory={
        <SegmentedControl
          options={TABS.map(value => ({
            value,
            label: t(`importer.${value}.tab`),
          }))}
          value={tab}
          onChange={setTab}
        />
      }
    >
      {tab === 'file' ? <FileTab {...props} /> : <PasteTab {...props} />}
    </Screen>
  );
}

function FileTab({ onRead }: FileTabProps) {
  const { t } = useTranslation();
  const { files } = usePlatform();
  const reading = useReadImportSource();
  const [pickError, setPickError] = useState<string>();
  const readFile = (source = reading.variables) =>
    source && reading.mutate(source, { onSuccess: onRead });

  function acceptFile(file: LocalFile | undefined) {
    if (file && file.size > MAX_IMPORT_BYTES) {
      setPickError(t('importer.errors.import_file_too_large'));
    } else if (file) {
      readFile(file);
    }
  }

  function pickFile() {
    reading.reset();
    setPickError(undefined);
    files
      .pickDocument()
      .then(acceptFile, () => setPickError(t('importer.file.unopenable')));
  }

  return (
    <ScreenBody
      actionBar={
        <>
          {reading.isPending && (
            <ProgressBar
              label={t('importer.file.reading')}
              fraction={reading.uploadFraction}
            />
          )}
          <SubmitButton
            label={t(
              reading.isPending
                ? 'importer.file.reading'
                : 'importer.file.pick',
            )}
            icon="folder-open-outline"
            isBusy={reading.isPending}
            onPress={pickFile}
          />
        </>
      }
    >
      {!!pickError && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={t('importer.readFailed')}
          message={pickError}
        />
      )}
      <ErrorBanner
        error={reading.error}
        title={t('importer.readFailed')}
        onRetry={() => readFile()}
      />
      <ScrollBody>
        <EmptyState
          icon="table-account"
          title={t('importer.file.title')}
          message={t('importer.file.message')}
        />
        <ExampleTable />
        <IconNote icon="eye-check-outline" text={t('importer.previewNote')} />
      </ScrollBody>
    </ScreenBody>
  );
}

function PasteTab({ pastedText, onChangeText, onRead }: PasteTabProps) {
  const { t } = useTranslation();
  const reading = useReadImportSource();
  const readText = () => reading.mutate(pastedText, { onSuccess: onRead });
  return (
    <ScreenBody
      actionBar={
        <SubmitButton
          label={t('common.next')}
          isDisabled={!pastedText.trim()}
          isBusy={reading.isPending}
          onPress={readText}
        />
      }
    >
      <ErrorBanner
        error={reading.error}
        title={t('importer.readFailed')}
        onRetry={readText}
      />
      <ScrollBody>
        <TextField
          multiline
          numberOfLines={10}
          label={t('importer.paste.label')}
          hint={t('importer.paste.hint')}
          placeholder={t('importer.paste.placeholder')}
          autoCapitalize="words"
          autoCorrect={false}
          value={pastedText}
          onChangeText={onChangeText}
        />
        <ExampleTable />
        <IconNote icon="eye-check-outline" text={t('importer.previewNote')} />
      </ScrollBody>
    </ScreenBody>
  );
}
