import { createFakePlatform } from '../../../dev/fakes/fakePlatform';
import { users } from '../../../dev/fakes/seedData';
import { startRegisterSync } from '../../../dev/fakes/startRegisterSync';
import { migrateDatabase, MIGRATIONS } from './migrations';

test('a register queued under schema version 1 opens after every later migration', async () => {
  const platform = await createFakePlatform();
  migrateDatabase(platform.database, MIGRATIONS.slice(0, 1));
  platform.database.runScript(`
    INSERT INTO queued_registers VALUES (1, '${users.teacher.id}', 'membership', 'class', '2027-01-09', 'Seerah', 1, NULL);
    INSERT INTO pending_marks VALUES (1, 'learner', 'Adam', 'absent', '2027-01-09T09:00:00Z');
  `);

  migrateDatabase(platform.database, [
    ...MIGRATIONS,
    'ALTER TABLE pending_marks ADD COLUMN note TEXT',
  ]);

  const { queue } = await startRegisterSync(platform);
  expect(queue.registers.get()).toMatchObject([
    { className: 'Seerah', marks: [{ displayName: 'Adam', status: 'absent' }] },
  ]);
});

test('a migration that fails halfway is rolled back and can run again', async () => {
  const { database } = await createFakePlatform();
  expect(() =>
    migrateDatabase(database, ['CREATE TABLE notes (id); invalid statement']),
  ).toThrow('syntax error');

  migrateDatabase(database, ['CREATE TABLE notes (id)']);

  expect(database.selectRows('PRAGMA user_version')).toEqual([
    { user_version: 1 },
  ]);
});
