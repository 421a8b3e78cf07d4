import type { QuizQuestion } from '../generated';
import { matchAnswers } from './answers';

function createQuestion(id: string, type: QuizQuestion['type'] = 'free') {
  return { id, type, prompt: id, points: 1, options: [] };
}

const storedAnswers = ['first', 'second'].map(questionId => ({
  questionId,
  selectedOptions: [],
  text: `${questionId} text`,
}));

function listTexts(...questions: QuizQuestion[]) {
  return matchAnswers(questions, storedAnswers).map(({ text }) => text);
}

test('an answer follows its question to another position', () => {
  expect(listTexts(createQuestion('new'), createQuestion('first'))).toEqual([
    '',
    'first text',
  ]);
});

test('a reworded free-text question keeps the typed text', () => {
  expect(
    listTexts(createQuestion('reworded'), createQuestion('second')),
  ).toEqual(['first text', 'second text']);
});

test('a question that becomes a choice starts blank', () => {
  expect(listTexts(createQuestion('choice', 'single'))).toEqual(['']);
});
