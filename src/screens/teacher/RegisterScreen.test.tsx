import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createFakePlatform,
  type FakePlatform,
} from '../../../dev/fakes/fakePlatform';
import { createRefusal, stallRequest } from '../../../dev/fakes/FakeServer';
import {
  advanceTime,
  launchSignedIn,
  pressButton,
} from '../../../dev/fakes/launchApp';
import { createLearner, users } from '../../../dev/fakes/seedData';
import {
  GET_REGISTER_ROUTE,
  SAVE_MARKS_ROUTE,
} from '../../../dev/fakes/SeededServer';
import type { MarkUpload, MergedRegister } from '../../services/generated';

let platform: FakePlatform;

beforeEach(async () => {
  platform = await createFakePlatform();
});

async function openRegister() {
  await launchSignedIn(platform, users.teacher);
  await pressButton('Take register');
}

function tapMark(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

async function returnFromBackground() {
  act(() => platform.appState.set('background'));
  act(() => platform.appState.set('active'));
  await advanceTime();
}

test('a tap updates the counts', async () => {
  await openRegister();

  tapMark('Bilal, absent');

  expect(screen.getByLabelText('Present: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Absent: 1')).toBeOnTheScreen();
});

test('a tap plays a haptic', async () => {
  await openRegister();

  tapMark('Bilal, absent');

  expect(platform.haptics.playSelection).toHaveBeenCalledTimes(1);
});

test('a tap renders only its own row', async () => {
  await openRegister();
  const names = ['Adam', 'Bilal', 'Maryam'];
  const propsBefore = names.map(
    name => screen.getByLabelText(name).props as unknown,
  );

  tapMark('Bilal, absent');

  expect(
    names.filter(
      name => !propsBefore.includes(screen.getByLabelText(name).props),
    ),
  ).toEqual(['Bilal']);
});

test('a first save sends a time only for the rows that were changed', async () => {
  await openRegister();
  tapMark('Bilal, absent');

  await pressButton('Save register');

  const marks =
    platform.server.listRequests<MarkUpload>(SAVE_MARKS_ROUTE)[0]?.body.marks;
  expect(
    marks?.map(mark => [mark.status, mark.clientUpdatedAt !== null]).sort(),
  ).toEqual([
    ['absent', true],
    ['present', false],
    ['present', false],
  ]);
});

test('a quick online save shows a confirmation and never the banner', async () => {
  await openRegister();
  platform.server.setHandler<MergedRegister, MarkUpload>(
    SAVE_MARKS_ROUTE,
    async request => {
      await new Promise(resolve => setTimeout(resolve, 800));
      return platform.server.echoMarks(request);
    },
  );

  await pressButton('Save register');

  expect(screen.queryByText('1 register queued')).toBeNull();
  expect(await screen.findByText('Register sent')).toBeOnTheScreen();
});

test('a register stays queued while the server never answers, and is sent on foreground', async () => {
  await openRegister();
  platform.server.setHandler(SAVE_MARKS_ROUTE, stallRequest);
  await pressButton('Save register');
  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  expect(await screen.findByText('1 register queued')).toBeOnTheScreen();
  platform.server.setHandler(SAVE_MARKS_ROUTE, platform.server.echoMarks);

  await returnFromBackground();

  expect(screen.queryByText('1 register queued')).toBeNull();
});

test('a register is sent although the phone reports no connectivity', async () => {
  await openRegister();
  act(() => platform.isOnline.set(false));

  await pressButton('Save register');

  expect(screen.getByText('Register sent')).toBeOnTheScreen();
});

test('a refresh does not undo a tap', async () => {
  await openRegister();
  tapMark('Bilal, late');

  await returnFromBackground();

  expect(platform.server.listRequests(GET_REGISTER_ROUTE)).toHaveLength(2);
  expect(screen.getByRole('radio', { name: 'Bilal, late' })).toBeChecked();
});

test('a save that SQLite refuses is reported, and can be repeated', async () => {
  await openRegister();
  platform.database.runScript('PRAGMA query_only = ON');

  await pressButton('Save register');

  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Save register' }),
  ).toBeOnTheScreen();
});

test('a register with a name of 150 emoji opens and is sent', async () => {
  const name = '🌙'.repeat(150);
  platform.server.learners.push(createLearner(name));
  await openRegister();
  tapMark(`${name}, absent`);

  await pressButton('Save register');

  expect(screen.getByText('Register sent')).toBeOnTheScreen();
});

test('today’s register follows the server’s clock when the phone’s is a week slow', async () => {
  platform.server.clockOffsetMs = 7 * 24 * 3_600_000;

  await openRegister();

  expect(screen.getByText('Today, Sat 16 Jan · 10:00')).toBeOnTheScreen();
});

test('a future register cannot be marked or saved', async () => {
  await openRegister();
  await pressButton('Another date');

  fireEvent.changeText(screen.getByTestId('date-time-picker'), '2027-01-16');
  await advanceTime();

  expect(screen.getByRole('radio', { name: 'Adam, absent' })).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Save register' })).toBeNull();
});

describe('a rejected register', () => {
  beforeEach(async () => {
    await openRegister();
    platform.server.setHandler(SAVE_MARKS_ROUTE, () =>
      createRefusal(403, 'masjid_suspended'),
    );
    await pressButton('Save register');
    await pressButton(/1 register was not accepted/);
  });

  test('shows the reason', () => {
    expect(
      screen.getByText(/This masjid’s account is paused/),
    ).toBeOnTheScreen();
  });

  test('is sent by Retry', async () => {
    platform.server.setHandler(SAVE_MARKS_ROUTE, platform.server.echoMarks);

    await pressButton('Retry');

    expect(screen.getByText('Register sent')).toBeOnTheScreen();
  });

  test('is discarded only after a confirmation', async () => {
    await pressButton('Discard');
    expect(screen.queryByText('Everything is sent')).toBeNull();

    await pressButton('Discard');

    expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
  });
});
