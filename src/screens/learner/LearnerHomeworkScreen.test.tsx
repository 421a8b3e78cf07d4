import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createFakePlatform,
  type FakePlatform,
} from '../../../dev/fakes/fakePlatform';
import { createRefusal, stallRequest } from '../../../dev/fakes/FakeServer';
import {
  addHomeworkHandlers,
  homework,
  submission,
} from '../../../dev/fakes/homework';
import {
  advanceTime,
  launchSignedIn,
  pressButton,
  restartApp,
} from '../../../dev/fakes/launchApp';
import { users } from '../../../dev/fakes/seedData';
import { ORPHAN_RETENTION_MS } from '../../services/database/orphanedDrafts';
import { type Homework } from '../../services/generated';

const SUBMIT_ROUTE = 'PUT /homework/*/submission';

let platform: FakePlatform;

async function takePhoto() {
  await pressButton('Add photo');
  await pressButton('Take a photo');
}

function expectDraftOnScreen() {
  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('My answer');
  expect(screen.getByLabelText('Photo 1 of 1')).toBeOnTheScreen();
}

beforeEach(async () => {
  platform = await createFakePlatform();
  addHomeworkHandlers(platform.server);
  platform.server.setHandler('POST /photos', () => ({
    key: randomUUID(),
    name: 'photo.jpg',
    mime: 'image/jpeg',
    sizeBytes: 1,
  }));
  platform.server.setHandler(SUBMIT_ROUTE, () => submission);
  await launchSignedIn(platform, users.learner);
  await pressButton(/^Surah al-Mulk/);
  fireEvent.changeText(
    await screen.findByLabelText('Your answer'),
    'My answer',
  );
  await takePhoto();
});

test('the draft keeps its text and photos when the app ends while the camera is open', async () => {
  platform.photos.pickPhotos.mockImplementation(stallRequest);
  await takePhoto();

  await restartApp(platform);
  await pressButton(/^Surah al-Mulk/);

  expectDraftOnScreen();
});

test.each([
  [createRefusal(413, 'photo_too_large'), /The limit is 2 MB/],
  [
    createRefusal(422, 'invalid_input', [
      { field: 'file', code: 'not_a_photo' },
    ]),
    /isn’t a photo/,
  ],
])(
  'refused upload %# shows its reason and keeps the draft',
  async (refusal, expectedMessage) => {
    platform.server.setHandler('POST /photos', () => refusal);

    await pressButton('Hand in');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expectDraftOnScreen();
  },
);

test('a retry does not upload a photo a second time', async () => {
  platform.server.setHandler(SUBMIT_ROUTE, () =>
    createRefusal(500, 'internal'),
  );

  await pressButton('Hand in');
  await pressButton('Try again');

  expect(platform.server.listRequests(SUBMIT_ROUTE)).toHaveLength(2);
  expect(platform.server.listRequests('POST /photos')).toHaveLength(1);
});

test('handing in deletes the draft and its photos from the phone', async () => {
  await pressButton('Hand in');

  await pressButton('Back');
  await pressButton(/^Surah al-Mulk/);

  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('');
  expect(platform.photos.draftPhotos.size).toBe(0);
});

test('handing in is disabled offline', () => {
  act(() => platform.isOnline.set(false));

  expect(screen.getByRole('button', { name: 'Hand in' })).toBeDisabled();
});

test('a refused camera leads to the phone’s settings', async () => {
  platform.photos.pickPhotos.mockResolvedValue({
    uris: [],
    problem: 'permission',
  });
  await takePhoto();

  await pressButton('Open Settings');

  expect(platform.links.openSettings).toHaveBeenCalled();
});

test('a photo is deleted only after a confirmation', async () => {
  await pressButton('Remove photo 1');
  expect(platform.photos.draftPhotos.size).toBe(1);

  await pressButton('Delete');

  expect(platform.photos.draftPhotos.size).toBe(0);
});

test('a photo that is still compressing at Back reaches the draft', async () => {
  const photo = await platform.photos.compressPhoto('file:///second.jpg');
  platform.photos.compressPhoto.mockReturnValue(
    new Promise(resolve => setTimeout(() => resolve(photo), 5_000)),
  );
  await takePhoto();
  await advanceTime(1_000);

  await pressButton('Back');
  await advanceTime(5_000);

  await pressButton(/^Surah al-Mulk/);
  expect(screen.getByLabelText('Photo 2 of 2')).toBeOnTheScreen();
});

test('unsent changes stay readable after the teacher returns the work', async () => {
  platform.server.setHandler<Homework>('GET /homework/*', () => ({
    ...homework,
    submission: { ...submission, text: 'Earlier', status: 'returned' },
  }));

  await restartApp(platform);
  await pressButton(/^Surah al-Mulk/);

  expect(screen.getByText('Your unsent changes')).toBeOnTheScreen();
  expect(screen.getByText('My answer')).toBeOnTheScreen();
  expect(screen.getByLabelText('Photo 1 of 1')).toBeOnTheScreen();
});

describe('when the homework is missing', () => {
  async function restartAfter(durationMs: number) {
    jest.setSystemTime(Date.now() + durationMs);
    await restartApp(platform);
  }

  beforeEach(async () => {
    platform.server.setHandler('GET /homework/*', () =>
      createRefusal(404, 'not_found'),
    );
    await restartApp(platform);
  });

  test('its draft is deleted only after the retention period', async () => {
    await restartAfter(ORPHAN_RETENTION_MS - 60_000);
    expect(platform.photos.draftPhotos.size).toBe(1);

    await restartAfter(60_000);

    expect(platform.photos.draftPhotos.size).toBe(0);
    expect(platform.database.selectRows('SELECT * FROM form_drafts')).toEqual(
      [],
    );
  });

  test('its draft is kept if the homework becomes visible again', async () => {
    addHomeworkHandlers(platform.server);

    await restartAfter(ORPHAN_RETENTION_MS);

    expect(platform.photos.draftPhotos.size).toBe(1);
  });

  test('its draft is kept while the server does not answer', async () => {
    platform.server.isReachable = false;

    await restartAfter(ORPHAN_RETENTION_MS);

    expect(platform.photos.draftPhotos.size).toBe(1);
  });
});
