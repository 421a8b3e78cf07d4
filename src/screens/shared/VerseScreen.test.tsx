import { act, screen } from '@testing-library/react-native';

import {
  createFakePlatform,
  type FakePlatform,
} from '../../../dev/fakes/fakePlatform';
import {
  advanceTime,
  launchSignedIn,
  pressButton,
} from '../../../dev/fakes/launchApp';
import { TODAY, users } from '../../../dev/fakes/seedData';
import type { DailyVerse } from '../../services/generated';

const credit = { name: 'Sample source', version: '', url: '' };

let platform: FakePlatform;

function serveVerse(overrides: Partial<DailyVerse> = {}) {
  platform.server.setHandler<DailyVerse>('GET /verse/today', () => ({
    date: TODAY,
    surah: 94,
    ayah: 6,
    surahName: 'Ash-Sharh',
    surahArabicName: 'الشرح',
    arabic: { text: 'ا ب ت', credit },
    translations: [],
    recitation: { url: 'http://localhost/first', credit },
    readAt: platform.server.getTimestamp(),
    ...overrides,
  }));
}

beforeEach(async () => {
  platform = await createFakePlatform();
  serveVerse();
  await launchSignedIn(platform, users.teacher);
});

test('the next verse appears at the masjid’s midnight', async () => {
  serveVerse({ date: '2027-01-10', surah: 97, ayah: 1, surahName: 'Al-Qadr' });

  jest.setSystemTime(Date.parse('2027-01-09T23:00:00Z'));
  await advanceTime(5_000);

  expect(await screen.findByText('Al-Qadr 97:1')).toBeOnTheScreen();
});

test('opening another screen stops the recitation', async () => {
  await pressButton('Play recitation');

  await pressButton('Settings');

  expect(platform.audio.player.isReleased).toBe(true);
});

test('leaving the app stops the recitation', async () => {
  await pressButton('Play recitation');

  act(() => platform.appState.set('background'));

  expect(platform.audio.player.isReleased).toBe(true);
});

test('a failed recitation is retried with a new signed URL', async () => {
  platform.audio.loadPlayer.mockRejectedValueOnce(new Error('expired'));
  serveVerse({ recitation: { url: 'http://localhost/second', credit } });
  await pressButton('Play recitation');

  await pressButton('Play recitation');

  expect(platform.audio.loadPlayer.mock.calls).toEqual([
    ['http://localhost/first'],
    ['http://localhost/second'],
  ]);
});
