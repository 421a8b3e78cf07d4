import type { Control } from 'react-hook-form';
import * as v from 'valibot';

import type { ClassInput } from '../../services/generated';
import {
  vClassInput,
  vClassSchedule,
} from '../../services/generated/valibot.gen';
import { vWholeNumberText } from '../../utils/numbers';

/** `vClassInput` with the duration as typed text. */
export const classFormSchema = v.object({
  ...vClassInput.entries,
  schedule: v.object({
    ...vClassSchedule.entries,
    durationMin: v.pipe(vWholeNumberText, vClassSchedule.entries.durationMin),
  }),
});

export type ClassFormControl = Control<
  v.InferInput<typeof classFormSchema>,
  unknown,
  ClassInput
>;
