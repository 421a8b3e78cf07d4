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

  migrateDatabase(platform.database);

  const { queue } = await startRegisterSync(platform);
  expect(queue.registers.get()).toMatchObject([
    { className: 'Seerah', marks: [{ displayName: 'Adam', status: 'absent' }] },
  ]);
});

test('a form draft stored under schema version 1 survives every later migration', async () => {
  const { database } = await createFakePlatform();
  migrateDatabase(database, MIGRATIONS.slice(0, 1));
  database.runScript(
    `INSERT INTO form_drafts VALUES ('user', 'membership', 'submission/id', '{"text":"Essay"}')`,
  );

  migrateDatabase(database);

  expect(
    database.selectRows('SELECT body, missing_since_ms FROM form_drafts'),
  ).toEqual([{ body: '{"text":"Essay"}', missing_since_ms: null }]);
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
