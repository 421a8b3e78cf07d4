import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import {
  createFakePlatform,
  type FakePlatform,
} from '../../dev/fakes/fakePlatform';
import { createRefusal, FakeResponse } from '../../dev/fakes/FakeServer';
import {
  advanceTime,
  launchSignedIn,
  pressButton,
  restartApp,
} from '../../dev/fakes/launchApp';
import { createMembership, users } from '../../dev/fakes/seedData';
import type { Membership } from '../services/generated';

const [teacher] = users.teacher.memberships;
const child = createMembership('learner', 'Idris');
const sibling = createMembership('learner', 'Layla');
const otherMasjidLearner = {
  ...createMembership('learner', 'Musa'),
  masjidId: randomUUID(),
};

let platform: FakePlatform;

beforeEach(async () => {
  platform = await createFakePlatform();
  await launchSignedIn(platform, {
    ...users.teacher,
    memberships: [child, teacher, otherMasjidLearner],
  });
});

function getMembershipCard() {
  return screen.getByLabelText(/^Switch profile, /, {
    includeHiddenElements: true,
  });
}

async function chooseMembership({ displayName }: Membership) {
  fireEvent.press(getMembershipCard());
  fireEvent.press(screen.getByRole('radio', { name: new RegExp(displayName) }));
  await advanceTime();
}

async function submitPassword(response: FakeResponse) {
  platform.server.setHandler('POST /me/password-check', () => response);
  fireEvent.changeText(screen.getByLabelText('Password'), 'any password');
  await pressButton('Switch');
}

function expectOnScreen({ displayName }: Membership) {
  expect(getMembershipCard()).toHaveTextContent(new RegExp(displayName));
}

test('a learner becomes staff only after device authentication succeeds', async () => {
  platform.deviceLock.authenticate.mockResolvedValueOnce(false);
  await chooseMembership(teacher);
  expectOnScreen(child);

  await chooseMembership(teacher);

  expectOnScreen(teacher);
});

test('a detour through another masjid does not avoid device authentication', async () => {
  platform.deviceLock.authenticate.mockResolvedValue(false);
  await chooseMembership(otherMasjidLearner);

  await chooseMembership(teacher);

  expectOnScreen(otherMasjidLearner);
});

test('a phone with no lock requires the correct password instead', async () => {
  platform.deviceLock.isAvailable.mockResolvedValue(false);
  await chooseMembership(teacher);
  await submitPassword(createRefusal(401, 'invalid_credentials'));
  expectOnScreen(child);

  await submitPassword(new FakeResponse(204, ''));

  expectOnScreen(teacher);
});

test('a removed learner is replaced by another learner, not by staff', async () => {
  platform.server.users.push({
    ...users.teacher,
    memberships: [teacher, sibling],
  });

  await restartApp(platform);

  expectOnScreen(sibling);
});

test('removing a staff login’s only learner ends the session', async () => {
  platform.server.users.push({ ...users.teacher, memberships: [teacher] });

  await restartApp(platform);

  expect(screen.getByText('Please sign in again')).toBeOnTheScreen();
  expect(platform.server.listRequests('POST /auth/logout')).toHaveLength(1);
});
