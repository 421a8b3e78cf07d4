import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createFakePlatform,
  type FakePlatform,
} from '../../../dev/fakes/fakePlatform';
import { createRefusal, stallRequest } from '../../../dev/fakes/FakeServer';
import { addHomeworkHandlers, submission } from '../../../dev/fakes/homework';
import {
  launchSignedIn,
  pressButton,
  restartApp,
} from '../../../dev/fakes/launchApp';
import { users } from '../../../dev/fakes/seedData';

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
