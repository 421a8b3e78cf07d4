import {
  createFakePlatform,
  type FakePlatform,
} from '../../../dev/fakes/fakePlatform';
import { type FakeUser, users } from '../../../dev/fakes/seedData';
import { startSignedInServices } from '../../../dev/fakes/startSignedInServices';

let platform: FakePlatform;

beforeEach(async () => {
  platform = await createFakePlatform();
});

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function launchAs(user: FakeUser) {
  const { auth, pushRegistration: registration } = await startSignedInServices(
    platform,
    user,
  );
  await flushPromises();
  return { auth, registration };
}

async function launchWithNoticesOn() {
  const launch = await launchAs(users.learner);
  await launch.registration.setCategory('notices', true);
  await flushPromises();
  return launch;
}

test('no carrier is contacted for a user who turns nothing on', async () => {
  const { auth } = await launchAs(users.learner);

  await auth.signOut();

  expect(platform.pushGateway.getDeviceToken).not.toHaveBeenCalled();
  expect(platform.pushGateway.unregister).not.toHaveBeenCalled();
});

test('a failed registration is retried on the next launch', async () => {
  platform.pushGateway.register.mockRejectedValueOnce(new Error('timeout'));
  await launchWithNoticesOn();

  await launchAs(users.learner);

  expect(platform.pushGateway.register).toHaveBeenNthCalledWith(
    2,
    'fake-token',
    'ios',
    ['notices'],
  );
});

test('a failed registration is retried on reconnection', async () => {
  platform.isOnline.set(false);
  platform.pushGateway.getDeviceToken.mockRejectedValueOnce(
    new Error('offline'),
  );
  const { registration } = await launchWithNoticesOn();
  expect(registration.failure.get()).toBe('unreachable');

  platform.isOnline.set(true);
  await flushPromises();

  expect(registration.failure.get()).toBeUndefined();
});

test('a second choice is sent after the first has been answered', async () => {
  const { register } = platform.pushGateway;
  register.mockReturnValueOnce(
    new Promise(resolve => setTimeout(resolve, 1_000)),
  );
  const { registration } = await launchWithNoticesOn();

  await registration.setCategory('notices', false);
  await flushPromises();
  expect(register).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(1_000);
  expect(register).toHaveBeenLastCalledWith('fake-token', 'ios', []);
});

test('signing out unregisters', async () => {
  const { auth } = await launchWithNoticesOn();

  await auth.signOut();

  expect(platform.pushGateway.unregister).toHaveBeenCalledTimes(1);
});

test('another user of the phone starts with every category off', async () => {
  await launchWithNoticesOn();

  const { registration } = await launchAs(users.teacher);

  expect(registration.categories.get()).toEqual([]);
});
