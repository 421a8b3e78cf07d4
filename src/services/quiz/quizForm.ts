import * as v from 'valibot';

import { describeErrorCode } from '../../i18n/errorMessages';
import {
  addDays,
  getInstant,
  getLocalDate,
  getLocalTime,
  type Instant,
} from '../../utils/dates';
import { vWholeNumberText } from '../../utils/numbers';
import type { Quiz, QuizInput, QuizSchedule } from '../generated';
import { vQuizInput, vQuizQuestionInput } from '../generated/valibot.gen';

/** Each step edits the form's field of the same name. */
export const EDITOR_STEPS = ['details', 'questions', 'schedule'] as const;
export type EditorStep = (typeof EDITOR_STEPS)[number];

const questionRules = vQuizQuestionInput.entries;

export const MAX_QUESTION_COUNT =
  vQuizInput.entries.questions.pipe[2].requirement;
export const MAX_OPTION_COUNT = questionRules.options.pipe[1].requirement;
export const MIN_OPTION_COUNT = 2;
const DEFAULT_OPEN_DAYS = 7;
const DEFAULT_CLOSING_TIME = '18:00';

interface ScheduleContext {
  timezone: string;
  getNow: () => number;
  savedSchedule?: QuizSchedule;
}

const trimmedText = v.pipe(v.string(), v.trim());
const requiredText = v.pipe(trimmedText, v.nonEmpty());
const localDateTime = v.object({ date: v.string(), time: v.string() });

function createQuestionSchema(isDraft: boolean) {
  const text = isDraft ? trimmedText : requiredText;
  const prompt = v.pipe(text, questionRules.prompt);
  const points = v.pipe(vWholeNumberText, questionRules.points);
  return v.variant('type', [
    v.object({
      type: v.picklist(['single', 'multi']),
      prompt,
      options: v.array(
        v.object({ text: v.pipe(text, questionRules.options.item) }),
      ),
      correctOptions: v.pipe(
        v.array(v.number()),
        v.minLength(isDraft ? 0 : 1, () =>
          describeErrorCode('quiz_key_required'),
        ),
      ),
      points,
    }),
    // The form keeps a free-text question's options, in case its type is changed back.
    v.object({
      type: v.literal('free'),
      prompt,
      options: v.array(v.object({ text: v.string() })),
      correctOptions: v.array(v.number()),
      points,
    }),
  ]);
}

function splitInstant(instant: Instant, timezone: string) {
  return {
    date: getLocalDate(instant, timezone),
    time: getLocalTime(instant, timezone),
  };
}

function createScheduleSchema({
  timezone,
  getNow,
  savedSchedule,
}: ScheduleContext) {
  /** An unedited field keeps its saved instant, which may have seconds. */
  function resolveInstant(
    { date, time }: v.InferOutput<typeof localDateTime>,
    savedInstant?: string,
  ) {
    return savedInstant &&
      getLocalDate(savedInstant, timezone) === date &&
      getLocalTime(savedInstant, timezone) === time
      ? savedInstant
      : getInstant(date, time, timezone);
  }
  const isUnchanged = ({ opensAt, closesAt }: QuizSchedule) =>
    opensAt === savedSchedule?.opensAt && closesAt === savedSchedule.closesAt;

  return v.pipe(
    v.object({ opening: localDateTime, closing: localDateTime }),
    v.transform(({ opening, closing }) => ({
      opensAt: resolveInstant(opening, savedSchedule?.opensAt),
      closesAt: resolveInstant(closing, savedSchedule?.closesAt),
    })),
    v.rawCheck(({ dataset, addIssue }) => {
      const code =
        dataset.typed &&
        !isUnchanged(dataset.value) &&
        findScheduleErrorCode(dataset.value, getNow());
      if (code) {
        const pathItem = {
          type: 'unknown',
          origin: 'value',
          input: undefined,
          value: undefined,
        } as const;
        addIssue({
          message: describeErrorCode(code),
          path: [
            { ...pathItem, key: 'closing' },
            { ...pathItem, key: 'date' },
          ],
        });
      }
    }),
  );
}

function findScheduleErrorCode(
  { opensAt, closesAt }: QuizSchedule,
  now: number,
) {
  if (Date.parse(closesAt) <= Date.parse(opensAt)) {
    return 'quiz_closes_before_opening';
  }
  return Date.parse(closesAt) <= now ? 'quiz_closes_in_past' : undefined;
}

/** Returns the schema that turns the form's values into a request. A draft's questions may be incomplete. */
export function createQuizFormSchema(context: ScheduleContext) {
  const details = v.object({
    title: v.pipe(requiredText, vQuizInput.entries.title),
    instructions: vQuizInput.entries.instructions,
  });
  return v.pipe(
    v.variant('isDraft', [
      v.object({
        isDraft: v.literal(true),
        details,
        questions: v.array(createQuestionSchema(true)),
        schedule: v.object({ opening: localDateTime, closing: localDateTime }),
      }),
      v.object({
        isDraft: v.literal(false),
        details,
        questions: v.array(createQuestionSchema(false)),
        schedule: createScheduleSchema(context),
      }),
    ]),
    v.transform((values): QuizInput => ({
      ...values.details,
      schedule: values.isDraft ? undefined : values.schedule,
      questions: values.questions.map(question =>
        question.type === 'free'
          ? { ...question, options: [], correctOptions: [] }
          : { ...question, options: question.options.map(({ text }) => text) },
      ),
    })),
  );
}

export type QuizFormValues = v.InferInput<
  ReturnType<typeof createQuizFormSchema>
>;
export type QuestionValues = QuizFormValues['questions'][number];

export function createBlankQuestion(): QuestionValues {
  return {
    type: 'single',
    prompt: '',
    options: [{ text: '' }, { text: '' }],
    correctOptions: [],
    points: '1',
  };
}

/** Returns the form's values for `quiz`, or for a new quiz that opens at `now`. */
export function getInitialValues(
  quiz: Quiz | undefined,
  now: number,
  timezone: string,
): QuizFormValues {
  const schedule = quiz?.summary.schedule;
  const opening = splitInstant(schedule?.opensAt ?? now, timezone);
  const closing = schedule
    ? splitInstant(schedule.closesAt, timezone)
    : {
        date: addDays(opening.date, DEFAULT_OPEN_DAYS),
        time: DEFAULT_CLOSING_TIME,
      };
  const questions = quiz?.questions.map(
    ({ type, prompt, options, correctOptions = [], points }) => ({
      type,
      prompt,
      options:
        type === 'free'
          ? createBlankQuestion().options
          : options.map(text => ({ text })),
      correctOptions,
      points: String(points),
    }),
  );
  return {
    isDraft: false,
    details: {
      title: quiz?.summary.title ?? '',
      instructions: quiz?.instructions ?? '',
    },
    questions: questions ?? [createBlankQuestion()],
    schedule: { opening, closing },
  };
}
