import { createFakePlatform } from '../../../dev/fakes/fakePlatform';
import {
  createRefusal,
  FakeResponse,
  stallRequest,
} from '../../../dev/fakes/FakeServer';
import { learners, TODAY, users } from '../../../dev/fakes/seedData';
import { SAVE_MARKS_ROUTE } from '../../../dev/fakes/SeededServer';
import { startRegisterSync } from '../../../dev/fakes/startRegisterSync';
import { setApiCredentials } from '../apiClient';
import type { MarkUpload, MergedRegister } from '../generated';

const [adam, bilal] = learners;
const LAST_WEEK = '2027-01-02';

/** Returns a stopped sender whose queue holds today's register with Adam absent. */
async function createFixture() {
  const platform = await createFakePlatform();
  const sync = await startRegisterSync(platform);
  sync.queueMark(adam, 'absent');
  const listUploads = () =>
    platform.server.listRequests<MarkUpload>(SAVE_MARKS_ROUTE);
  return { ...sync, platform, server: platform.server, listUploads };
}

test('a confirmed register leaves the queue', async () => {
  const { sender, queue } = await createFixture();

  await sender.start();

  expect(queue.registers.get()).toEqual([]);
});

test.each([
  ['401', createRefusal(401, 'unauthenticated')],
  ['429', createRefusal(429, 'rate_limited')],
  ['500', createRefusal(500, 'internal')],
  ['a captive portal’s page', new FakeResponse(200, '<html>', 'text/html')],
  ['a proxy’s 403', new FakeResponse(403, '<html>', 'text/html')],
  ['JSON that is not a register', new FakeResponse(200, { ok: true })],
])('%s keeps the register waiting', async (_name, response) => {
  const { sender, queue, server } = await createFixture();
  server.setHandler(SAVE_MARKS_ROUTE, () => response);

  await sender.start();

  expect(queue.registers.get()).toMatchObject([{ rejectionCode: null }]);
});

test.each([403, 404, 422])(
  'a %i rejects one register, and the next is sent',
  async status => {
    const { sender, queue, server, queueMark } = await createFixture();
    queueMark(adam, 'late', LAST_WEEK);
    server.setHandler(`PUT /classes/*/sessions/${TODAY}/marks`, () =>
      createRefusal(status, 'refused'),
    );

    await sender.start();

    expect(queue.registers.get()).toMatchObject([
      { date: TODAY, rejectionCode: 'refused' },
    ]);
  },
);

test('a rejected register is not sent again by itself', async () => {
  const { sender, server, listUploads } = await createFixture();
  server.setHandler(SAVE_MARKS_ROUTE, () => createRefusal(404, 'not_found'));
  await sender.start();

  await sender.flushQueue();

  expect(listUploads()).toHaveLength(1);
});

test('a register that causes a 500 does not block the next', async () => {
  const { sender, queue, server, queueMark } = await createFixture();
  queueMark(adam, 'late', LAST_WEEK);
  server.setHandler(`PUT /classes/*/sessions/${TODAY}/marks`, () =>
    createRefusal(500, 'internal'),
  );

  await sender.start();

  expect(queue.registers.get()).toMatchObject([{ date: TODAY }]);
});

test('retries double their delay', async () => {
  const { sender, server } = await createFixture();
  const startTime = Date.now();
  const attemptTimes: number[] = [];
  server.setHandler(SAVE_MARKS_ROUTE, () => {
    attemptTimes.push(Date.now() - startTime);
    return createRefusal(500, 'internal');
  });

  await sender.start();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(attemptTimes).toEqual([0, 2_000, 6_000, 14_000]);
});

test('a request with no answer times out after 15 s and is retried', async () => {
  const { sender, server, listUploads } = await createFixture();
  server.setHandler(SAVE_MARKS_ROUTE, stallRequest);

  void sender.start();
  await jest.advanceTimersByTimeAsync(17_000);

  expect(listUploads()).toHaveLength(2);
});

test('a stopped sender does not retry', async () => {
  const { sender, server, listUploads } = await createFixture();
  server.setHandler(SAVE_MARKS_ROUTE, () => createRefusal(500, 'internal'));
  await sender.start();

  sender.stop();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(listUploads()).toHaveLength(1);
});

test('a mark saved while its register is in flight is sent next', async () => {
  const { sender, server, queueMark, listUploads } = await createFixture();
  server.setHandler<MergedRegister, MarkUpload>(SAVE_MARKS_ROUTE, request => {
    server.setHandler(SAVE_MARKS_ROUTE, server.echoMarks);
    queueMark(adam, 'late');
    return server.echoMarks(request);
  });

  await sender.start();
  await sender.flushQueue();

  expect(listUploads().map(({ body }) => body.marks)).toMatchObject([
    [{ status: 'absent', clientUpdatedAt: '2027-01-09T09:02:00.000Z' }],
    [{ status: 'late', clientUpdatedAt: '2027-01-09T09:02:00.001Z' }],
  ]);
});

test('two offline saves of one register are sent as one upload', async () => {
  const { sender, queueMark, listUploads } = await createFixture();
  queueMark(bilal, 'absent');

  await sender.start();

  expect(listUploads().map(({ body }) => body.marks)).toMatchObject([
    [{ status: 'absent' }, { status: 'absent' }],
  ]);
});

test('a register is sent as its own membership, whichever is on screen', async () => {
  const { sender, listUploads } = await createFixture();
  setApiCredentials({
    token: 'token',
    membershipId: users.learner.memberships[0].id,
  });

  await sender.start();

  expect(listUploads()).toMatchObject([
    { membershipId: users.teacher.memberships[0].id },
  ]);
});

test('a skipped mark is kept by name across a restart', async () => {
  const { sender, server, platform } = await createFixture();
  server.setHandler<MergedRegister, MarkUpload>(SAVE_MARKS_ROUTE, request => ({
    ...server.echoMarks(request),
    entries: [],
    skippedLearnerIds: [adam.learnerId],
  }));
  await sender.start();

  const { conflicts } = await startRegisterSync(platform);

  expect(conflicts.items.get()).toMatchObject([
    { displayName: 'Adam', sentStatus: 'absent', storedStatus: null },
  ]);
});
