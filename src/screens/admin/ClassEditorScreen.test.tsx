import { fireEvent, screen } from '@testing-library/react-native';

import { createFakePlatform } from '../../../dev/fakes/fakePlatform';
import { createRefusal } from '../../../dev/fakes/FakeServer';
import {
  launchSignedIn,
  openClass,
  pressButton,
} from '../../../dev/fakes/launchApp';
import { users } from '../../../dev/fakes/seedData';
import type {
  ClassCreation,
  ClassSettings,
  OfficeSummary,
} from '../../services/generated';

const CREATE_CLASS_ROUTE = 'POST /classes';

/** Submits a new class to a server that fails, and returns that server. */
async function submitNewClass(durationText: string) {
  const platform = await createFakePlatform();
  platform.server.setHandler(CREATE_CLASS_ROUTE, () =>
    createRefusal(500, 'internal'),
  );
  platform.server.setHandler<OfficeSummary>('GET /office/summary', () => ({
    classCount: 0,
    staffCount: 1,
    learnerCount: 0,
    hasRegisters: false,
    pendingEnrolmentCount: 0,
    pendingReportCount: 0,
    pendingReportCountToday: 0,
  }));
  await launchSignedIn(platform, users.admin);
  await pressButton('Create a class');
  fireEvent.changeText(screen.getByLabelText('Class name'), 'Seerah');
  fireEvent.changeText(
    screen.getByLabelText('Length in minutes'),
    durationText,
  );
  fireEvent.press(screen.getByRole('checkbox', { name: 'Sun' }));
  await pressButton('Save');
  return platform.server;
}

test('a retry sends the same class with the same id', async () => {
  const server = await submitNewClass('45');

  await pressButton('Try again');

  const [first, second] =
    server.listRequests<ClassCreation>(CREATE_CLASS_ROUTE);
  expect(first?.body.settings.name).toBe('Seerah');
  expect(second?.body).toEqual(first?.body);
});

test('a duration typed in Arabic-Indic digits is sent as a number', async () => {
  const server = await submitNewClass('٤٥');

  const [request] = server.listRequests<ClassCreation>(CREATE_CLASS_ROUTE);
  expect(request?.body.settings.schedule.durationMin).toBe(45);
});

test('Save does not restore a planned schedule that was just deleted', async () => {
  const platform = await createFakePlatform();
  const schedules = ['2027-01-16', '2027-02-06'].map(validFrom => ({
    validFrom,
    weekdays: [6],
    startTime: '10:00',
    durationMin: 60,
  }));
  platform.server.setHandler<ClassSettings>('GET /classes/*/settings', () => ({
    name: 'Hifz',
    room: '',
    teacherIds: [],
    schedules: [...schedules],
  }));
  platform.server.setHandler(
    'DELETE /classes/*/schedules/*',
    () => void schedules.shift(),
  );
  await launchSignedIn(platform, users.admin);
  await openClass();
  await pressButton('More actions');
  await pressButton(/^Edit class/);
  fireEvent.changeText(screen.getByLabelText('Class name'), 'Seerah');
  fireEvent.press(screen.getAllByRole('button', { name: 'Delete' })[0]!);
  await pressButton('Delete');

  await pressButton('Save');

  expect(platform.server.listRequests('PUT /classes/*')[0]?.body).toMatchObject(
    {
      name: 'Seerah',
      schedule: { validFrom: '2027-02-06' },
    },
  );
});
