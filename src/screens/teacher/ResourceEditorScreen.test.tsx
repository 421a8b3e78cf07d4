import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { createFakePlatform } from '../../../dev/fakes/fakePlatform';
import {
  advanceTime,
  launchSignedIn,
  openClass,
  pressButton,
  pressTab,
} from '../../../dev/fakes/launchApp';
import { users } from '../../../dev/fakes/seedData';
import type { StoredFile } from '../../services/generated';

const UPLOAD_DURATION_MS = 60_000;

test('closing the form during an upload cancels it', async () => {
  const platform = await createFakePlatform();
  const { server, files } = platform;
  const file = {
    uri: 'file:///chart.pdf',
    name: 'chart.pdf',
    type: 'application/pdf',
    size: 1,
  };
  const storedFile = {
    key: randomUUID(),
    name: file.name,
    mime: file.type,
    sizeBytes: 1,
  };
  files.pickDocument.mockResolvedValue(file);
  server.setHandler('GET /classes/*/resources', () => ({ items: [] }));
  server.setHandler(
    'POST /files',
    () =>
      new Promise<StoredFile>(resolve =>
        setTimeout(() => resolve(storedFile), UPLOAD_DURATION_MS),
      ),
  );
  await launchSignedIn(platform, users.teacher);
  await openClass();
  await pressTab('Resources');
  for (const name of ['Add file', 'Choose a file', 'Save']) {
    await pressButton(name);
  }

  await pressButton('Close');
  await advanceTime(UPLOAD_DURATION_MS);
  await pressButton('Discard');

  expect(screen.getByText('No resources yet')).toBeOnTheScreen();
  expect(server.listRequests('POST /classes/*/resources')).toEqual([]);
});
