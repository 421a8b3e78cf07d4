import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';

import { getRefusal } from '../services/apiErrors';
import type { Submission } from '../services/generated';
import { vSubmissionResult } from '../services/generated/valibot.gen';
import { parseWholeNumber } from '../utils/numbers';
import { useFormSubmission } from './useFormSubmission';
import { useHomeworkMutations } from './useHomework';

export const vMarkingForm = v.object({
  mark: v.pipe(
    v.string(),
    v.transform(text => (text.trim() ? parseWholeNumber(text) : undefined)),
    vSubmissionResult.entries.mark,
  ),
  feedback: vSubmissionResult.entries.feedback,
});

interface MarkingFormOptions {
  path: { homeworkId: string; learnerId: string };
  submission: Submission | undefined;
  reloadSubmission: () => Promise<Submission | undefined>;
  onReturned: () => void;
}

export function useMarkingForm({
  path,
  submission,
  reloadSubmission,
  onReturned,
}: MarkingFormOptions) {
  const { returnSubmission } = useHomeworkMutations();
  // A background refetch must not advance this: the teacher has to be told that the work changed.
  const [revision, setRevision] = useState(submission?.revision ?? 0);
  const form = useForm({
    resolver: valibotResolver(vMarkingForm),
    defaultValues: {
      mark: submission?.mark?.toString() ?? '',
      feedback: submission?.feedback ?? '',
    },
  });

  const formSubmission = useFormSubmission(form, async result => {
    try {
      await returnSubmission({ path, body: { ...result, revision } });
    } catch (error) {
      if (getRefusal(error)?.code === 'submission_changed') {
        setRevision((await reloadSubmission())?.revision ?? 0);
      }
      throw error;
    }
    onReturned();
  });

  return { form, formSubmission };
}
