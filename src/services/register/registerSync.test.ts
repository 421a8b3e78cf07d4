import fc from 'fast-check';

import {
  createFakePlatform,
  type FakePlatform,
} from '../../../dev/fakes/fakePlatform';
import {
  createRefusal,
  FakeResponse,
  stallRequest,
} from '../../../dev/fakes/FakeServer';
import { learners, TODAY } from '../../../dev/fakes/seedData';
import { SAVE_MARKS_ROUTE } from '../../../dev/fakes/SeededServer';
import { startRegisterSync } from '../../../dev/fakes/startRegisterSync';
import { MARK_STATUSES } from '../../constants/markStatuses';
import type { MarkStatus, MarkUpload, MergedRegister } from '../generated';

const NETWORK_MODES = [
  'working',
  'dropsRequests',
  'dropsResponses',
  'captivePortal',
  'serverError',
] as const;
const YEAR_MS = 365 * 24 * 3_600_000;

/** Statuses by `date/learnerId`. */
type Statuses = Map<string, MarkStatus>;

const anyDate = fc.constantFrom(TODAY, '2027-01-02');
const anyTap = fc.record({
  type: fc.constant('tap'),
  date: anyDate,
  learner: fc.constantFrom(...learners),
  status: fc.constantFrom(...MARK_STATUSES),
});
const anyAction = fc.oneof(
  { weight: 4, arbitrary: anyTap },
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constant('save'), date: anyDate }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('setNetwork'),
      mode: fc.constantFrom(...NETWORK_MODES),
    }),
  },
  fc.record({ type: fc.constant('restart') }),
  fc.record({
    type: fc.constant('shiftClock'),
    shiftMs: fc.integer({ min: -YEAR_MS, max: YEAR_MS }),
  }),
);
const anyStep = fc.record({
  action: anyAction,
  delayMs: fc.constantFrom(1, 300, 20_000),
});

/** Records in `received` the last status of each mark that reaches the server. Responses take 500 ms. */
function setNetworkMode(
  { server }: FakePlatform,
  mode: (typeof NETWORK_MODES)[number],
  received: Statuses,
) {
  server.isReachable = mode !== 'dropsRequests';
  server.setHandler<MergedRegister, MarkUpload>(
    SAVE_MARKS_ROUTE,
    async request => {
      if (mode === 'captivePortal') {
        return new FakeResponse(200, '<html>', 'text/html');
      }
      if (mode === 'serverError') {
        return createRefusal(500, 'internal');
      }
      const date = request.route.split('/').at(-2);
      request.body.marks.forEach(mark =>
        received.set(`${date}/${mark.learnerId}`, mark.status),
      );
      await new Promise(resolve => setTimeout(resolve, 500));
      return mode === 'dropsResponses'
        ? stallRequest()
        : server.echoMarks(request);
    },
  );
}

test('the last tap on every row reaches the server despite dropped responses, restarts and clock skew', async () => {
  const property = fc.asyncProperty(
    fc.array(anyStep, { minLength: 10, maxLength: 40 }),
    async steps => {
      const platform = await createFakePlatform();
      const tapped: Statuses = new Map();
      const received: Statuses = new Map();
      setNetworkMode(platform, 'working', received);
      let sync = await startRegisterSync(platform);
      void sync.sender.start();

      for (const { action, delayMs } of steps) {
        switch (action.type) {
          case 'tap':
            sync.tapStatus(action.learner, action.status, action.date);
            tapped.set(
              `${action.date}/${action.learner.learnerId}`,
              action.status,
            );
            break;
          case 'save':
            sync.saveDraft(action.date);
            void sync.sender.flushQueue();
            break;
          case 'setNetwork':
            setNetworkMode(platform, action.mode, received);
            break;
          case 'restart':
            sync.sender.stop();
            sync = await startRegisterSync(platform);
            void sync.sender.start();
            break;
          case 'shiftClock':
            jest.setSystemTime(Date.now() + action.shiftMs);
        }
        await jest.advanceTimersByTimeAsync(delayMs);
      }
      setNetworkMode(platform, 'working', received);
      for (const { date } of sync.drafts.keys.get()) {
        sync.saveDraft(date);
        void sync.sender.flushQueue();
      }
      await jest.advanceTimersByTimeAsync(120_000);

      expect(received).toEqual(tapped);
      expect(sync.queue.registers.get()).toEqual([]);
    },
  );

  await fc.assert(property, { seed: 2027, numRuns: 100 });
});
