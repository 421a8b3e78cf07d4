import '../../i18n';

import * as v from 'valibot';

import {
  createBlankQuestion,
  createQuizFormSchema,
  getInitialValues,
  type QuestionValues,
  type QuizFormValues,
} from './quizForm';

const NOW = Date.parse('2027-03-27T09:00:00Z');
const context = { timezone: 'Europe/Copenhagen', getNow: () => NOW };
const schema = createQuizFormSchema(context);

function buildValues(question: Partial<QuestionValues> = {}): QuizFormValues {
  return {
    ...getInitialValues(undefined, NOW, context.timezone),
    details: { title: 'Tajwid', instructions: '' },
    questions: [
      {
        type: 'single',
        prompt: 'How many?',
        options: [{ text: '3' }, { text: '5' }],
        correctOptions: [1],
        points: '2',
        ...question,
      },
    ],
  };
}

function listErrors(values: QuizFormValues) {
  return v
    .safeParse(schema, values, { abortPipeEarly: true })
    .issues?.map(issue => [v.getDotPath(issue), issue.message]);
}

test.each([
  [{ prompt: '  ' }, 'prompt', 'Please fill this in.'],
  [
    { options: [{ text: '3' }, { text: '' }] },
    'options.1.text',
    'Please fill this in.',
  ],
  [{ correctOptions: [] }, 'correctOptions', 'Choose the correct answer.'],
  [{ points: '0' }, 'points', 'Enter 1 or more.'],
  [{ points: '1.5' }, 'points', 'That doesn’t look right.'],
])('the question %j has an error at %s', (question, field, message) => {
  expect(listErrors(buildValues(question))).toEqual([
    [`questions.0.${field}`, message],
  ]);
});

test.each([
  ['2027-03-29', '2027-03-28', 'It must close after it opens.'],
  ['2027-03-25', '2027-03-26', 'That closing time has passed.'],
])(
  'a schedule from %s to %s has an error at the closing date',
  (openingDate, closingDate, message) => {
    const schedule = {
      opening: { date: openingDate, time: '10:00' },
      closing: { date: closingDate, time: '10:00' },
    };

    expect(listErrors({ ...buildValues(), schedule })).toEqual([
      ['schedule.closing.date', message],
    ]);
  },
);

test('the schedule is in the masjid’s time zone across a clock change', () => {
  expect(v.parse(schema, buildValues()).schedule).toEqual({
    opensAt: '2027-03-27T09:00:00.000Z',
    closesAt: '2027-04-03T16:00:00.000Z',
  });
});

test('an unedited past schedule is valid and keeps its seconds', () => {
  const savedSchedule = {
    opensAt: '2027-03-01T09:00:00Z',
    closesAt: '2027-03-01T09:00:17.5Z',
  };
  const minute = { date: '2027-03-01', time: '10:00' };

  const input = v.parse(createQuizFormSchema({ ...context, savedSchedule }), {
    ...buildValues(),
    schedule: { opening: minute, closing: minute },
  });

  expect(input.schedule).toEqual(savedSchedule);
});

test('a draft may have a blank question, and is sent with no schedule', () => {
  const input = v.parse(schema, {
    ...buildValues(createBlankQuestion()),
    isDraft: true,
  });

  expect(input).toMatchObject({
    schedule: undefined,
    questions: [{ prompt: '', options: ['', ''] }],
  });
});

test('a free-text question is sent without the options of its earlier type', () => {
  const input = v.parse(schema, buildValues({ type: 'free' }));

  expect(input.questions).toMatchObject([{ options: [], correctOptions: [] }]);
});
