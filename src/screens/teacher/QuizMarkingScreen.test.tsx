import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { createFakePlatform } from '../../../dev/fakes/fakePlatform';
import { launchSignedIn, pressButton } from '../../../dev/fakes/launchApp';
import { createQuiz } from '../../../dev/fakes/quizData';
import { users } from '../../../dev/fakes/seedData';

test.each([/^Bilal/, 'Back'])(
  'an unsaved score is not lost to the button %s without a question',
  async buttonName => {
    const platform = await createFakePlatform();
    const { server } = platform;
    const quiz = createQuiz({
      progress: { attemptCount: 2, missingCount: 0, unmarkedCount: 2 },
    });
    const items = ['Adam', 'Bilal'].map(displayName => ({
      attemptId: randomUUID(),
      displayName,
      text: 'Answer',
    }));
    server.setHandler('GET /quizzes', () => ({ items: [quiz.summary] }));
    server.setHandler('GET /quizzes/*', () => quiz);
    server.setHandler('GET /quizzes/*/results', () => ({
      attempts: [],
      missingLearners: [],
      questions: [],
    }));
    server.setHandler('GET /quizzes/*/questions/*/answers', () => ({ items }));
    await launchSignedIn(platform, users.teacher);
    for (const name of [/^Tajwid/, 'Mark answers', '3']) {
      await pressButton(name);
    }

    await pressButton(buttonName);
    await pressButton('Cancel');

    expect(screen.getByLabelText(/^Score/)).toHaveDisplayValue('3');
  },
);
