import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import type { LocalFile } from '../platform/files';
import { isTransientError } from '../services/apiErrors';
import {
  confirmImport,
  type ImportDraft,
  type ImportSchedule,
  type ImportSheet,
  previewImport,
  readImportFile,
  readImportText,
} from '../services/generated';
import { buildUploadOptions } from '../services/uploads';
import { usePlatform } from '../store/ServicesContext';
import { useNewRecordId } from './useNewRecordId';

const IMPORT_TIMEOUT_MS = 60_000;

/** Has the server read a file, or pasted text, into sheets. */
export function useReadImportSource() {
  const { files } = usePlatform();
  const [uploadFraction, setUploadFraction] = useState(0);
  const reading = useMutation({
    async mutationFn(source: LocalFile | string) {
      setUploadFraction(0);
      const { data } = await (typeof source === 'string'
        ? readImportText({ body: { text: source }, timeout: IMPORT_TIMEOUT_MS })
        : readImportFile(
            await buildUploadOptions(files, source, setUploadFraction),
          ));
      return data.sheets;
    },
  });
  return { ...reading, uploadFraction };
}

function buildDraftOptions(draft: ImportDraft) {
  const sheets = draft.sheets.map(sheet => ({
    ...sheet,
    columns: sheet.columns.filter(({ field }) => field !== 'ignored'),
  }));
  return { body: { ...draft, sheets }, timeout: IMPORT_TIMEOUT_MS };
}

/** Holds the admin's decisions about `sheets`. The server works out what they mean. */
export function useImportEditor(
  sheets: ImportSheet[],
  isPreviewEnabled: boolean,
) {
  const id = useNewRecordId();
  const [{ draft, revision }, setState] = useState<{
    draft: ImportDraft;
    revision: number;
  }>({ draft: { id, sheets }, revision: 0 });

  const scheduleForm = useForm<ImportSchedule>({
    defaultValues: { weekdays: [], startTime: '10:00', durationMin: 60 },
  });

  function updateDraft(changes: Partial<ImportDraft>) {
    setState(state => ({
      draft: { ...state.draft, ...changes },
      revision: state.revision + 1,
    }));
  }

  const preview = useQuery({
    // A key that held the draft would serialise 5,000 rows on every render.
    queryKey: ['importPreview', id, revision],
    queryFn: async ({ signal }) =>
      (await previewImport({ ...buildDraftOptions(draft), signal })).data,
    enabled: isPreviewEnabled,
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
  });
  const confirmation = useMutation({
    async mutationFn() {
      const schedule = preview.data?.summary.newClassCount
        ? scheduleForm.getValues()
        : undefined;
      return (await confirmImport(buildDraftOptions({ ...draft, schedule })))
        .data;
    },
    // A refusal means that the masjid's records have changed since the preview.
    onError: error => !isTransientError(error) && preview.refetch(),
  });
  const isDirty = scheduleForm.formState.isDirty || revision > 0;
  return { draft, isDirty, updateDraft, scheduleForm, preview, confirmation };
}

export type ImportEditor = ReturnType<typeof useImportEditor>;
