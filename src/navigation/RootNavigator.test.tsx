import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createFakePlatform,
  type FakePlatform,
} from '../../dev/fakes/fakePlatform';
import {
  createRefusal,
  FakeResponse,
  stallRequest,
} from '../../dev/fakes/FakeServer';
import {
  advanceTime,
  launchApp,
  launchSignedIn,
  pressButton,
  signIn,
} from '../../dev/fakes/launchApp';
import { type FakeUser, learners, users } from '../../dev/fakes/seedData';
import { SAVE_MARKS_ROUTE } from '../../dev/fakes/SeededServer';
import { startRegisterSync } from '../../dev/fakes/startRegisterSync';

const LINK_URL = 'hudur://invite/ABCDEFGHIJKL';
const EXPIRED_TITLE = 'This link has expired';

let platform: FakePlatform;

beforeEach(async () => {
  platform = await createFakePlatform();
  platform.server.setHandler('GET /auth/links/*', () =>
    createRefusal(410, 'link_expired'),
  );
});

async function storeUnsentWork(user: FakeUser) {
  (await startRegisterSync(platform, user)).queueMark(learners[0], 'absent');
  platform.database.runStatement(
    `INSERT INTO form_drafts (user_id, membership_id, key, body) VALUES (?, '', 'notice', '{}')`,
    [user.id],
  );
}

test('the link that launched the app is not opened again after signing in', async () => {
  platform.links.incomingUrl.set(LINK_URL);
  await launchApp(platform);
  expect(await screen.findByText(EXPIRED_TITLE)).toBeOnTheScreen();
  await pressButton('Back');

  await signIn(users.teacher);

  expect(screen.queryByText(EXPIRED_TITLE)).toBeNull();
});

test('a link opens for a user with no membership', async () => {
  platform.server.setHandler('GET /me', () => ({
    ...users.learner,
    memberships: [],
    readAt: platform.server.getTimestamp(),
  }));
  await launchSignedIn(platform, users.learner);
  expect(
    await screen.findByText('You’re not in a masjid yet'),
  ).toBeOnTheScreen();

  act(() => platform.links.incomingUrl.set(LINK_URL));

  expect(await screen.findByText(EXPIRED_TITLE)).toBeOnTheScreen();
});

test.each([
  { user: users.admin, expectedCount: 1 },
  { user: users.teacher, expectedCount: 0 },
])(
  'a suspended masjid shows $user.displayName $expectedCount export button',
  async ({ user, expectedCount }) => {
    await launchSignedIn(platform, {
      ...user,
      memberships: [{ ...user.memberships[0], isSuspended: true }],
    });

    expect(screen.getByText('Masjid An-Nur is paused')).toBeOnTheScreen();
    expect(screen.queryAllByText('Export records')).toHaveLength(expectedCount);
  },
);

test('the app’s language is saved on a user who has another', async () => {
  platform.server.setHandler('PATCH /me', () => {
    platform.server.users.push(users.teacher);
    return { ...users.teacher, readAt: platform.server.getTimestamp() };
  });

  await launchSignedIn(platform, { ...users.teacher, uiLanguage: 'ar' });
  await advanceTime();

  expect(platform.server.listRequests('PATCH /me')[0]?.body).toEqual({
    uiLanguage: 'en',
  });
});

async function deleteTeachersAccount() {
  platform.server.setHandler(
    'POST /me/deletion',
    () => new FakeResponse(204, ''),
  );
  await launchSignedIn(platform, users.teacher);
  await pressButton('Settings');
  await pressButton('Delete account');
  fireEvent.changeText(screen.getByLabelText('Password'), 'any password');
  await pressButton('Delete my account');
}

test('deleting an account removes only that user’s drafts and queued registers', async () => {
  await storeUnsentWork(users.teacher);
  await storeUnsentWork(users.otherTeacher);
  platform.server.setHandler(SAVE_MARKS_ROUTE, stallRequest);

  await deleteTeachersAccount();

  expect(
    platform.database.selectRows(
      'SELECT user_id FROM form_drafts UNION SELECT user_id FROM queued_registers',
    ),
  ).toEqual([{ user_id: users.otherTeacher.id }]);
  expect(
    platform.database.selectRows(
      'SELECT DISTINCT register_id FROM pending_marks',
    ),
  ).toHaveLength(1);
});

test('deleting an account deletes the photos of its drafts', async () => {
  await storeUnsentWork(users.teacher);
  const draft = { photos: [{ storage: 'draft', id: 'page' }] };
  platform.database.runStatement('UPDATE form_drafts SET body = ?', [
    JSON.stringify(draft),
  ]);
  await platform.photos.saveDraftPhoto(
    'page',
    await platform.photos.compressPhoto('file:///page.jpg'),
  );

  await deleteTeachersAccount();

  expect(platform.photos.draftPhotos.size).toBe(0);
});
