import { screen } from '@testing-library/react-native';

import { createFakePlatform } from '../../../dev/fakes/fakePlatform';
import { launchSignedIn } from '../../../dev/fakes/launchApp';
import { users } from '../../../dev/fakes/seedData';

test.each(['teacher', 'learner'] as const)(
  'a %s reads once that there are no classes today',
  async role => {
    jest.setSystemTime(Date.parse('2027-01-08T09:00:00Z'));

    await launchSignedIn(await createFakePlatform(), users[role]);

    expect(screen.getAllByText('No classes today')).toHaveLength(1);
  },
);
