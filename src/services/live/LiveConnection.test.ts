import { createFakePlatform } from '../../../dev/fakes/fakePlatform';
import { LiveConnection } from './LiveConnection';

const credentials = { token: 'session-token', membershipId: 'membership' };

async function startConnection() {
  const platform = await createFakePlatform();
  const onChanges = jest.fn();
  const stopConnection = new LiveConnection(
    platform,
    credentials,
    onChanges,
  ).start();
  return { platform, ...platform.sockets, onChanges, stopConnection };
}

test('the credentials are the first message, and not part of the URL', async () => {
  const { openSocket, getLatestSocket } = await startConnection();

  getLatestSocket().emit('open');

  expect(openSocket).toHaveBeenCalledWith('ws://localhost/live');
  expect(getLatestSocket().send).toHaveBeenCalledWith(
    JSON.stringify(credentials),
  );
});

test('a malformed message is ignored', async () => {
  const { getLatestSocket, onChanges } = await startConnection();

  getLatestSocket().emit('message', { data: '<html>' });
  getLatestSocket().emitChanges({ tag: 'notice' });

  expect(onChanges.mock.calls).toEqual([[[{ tag: 'notice' }]]]);
});

test('the socket stays closed while the app is in the background', async () => {
  const { platform, openSocket, getLatestSocket } = await startConnection();

  platform.appState.set('background');
  getLatestSocket().emit('close', { code: 1000 });
  jest.advanceTimersByTime(120_000);
  expect(getLatestSocket().close).toHaveBeenCalled();
  expect(openSocket).toHaveBeenCalledTimes(1);

  platform.appState.set('active');
  expect(openSocket).toHaveBeenCalledTimes(2);
});

test('each failed connection waits longer than the last', async () => {
  const { openSocket, getLatestSocket } = await startConnection();
  getLatestSocket().emit('close', { code: 1006 });
  jest.advanceTimersByTime(2_000);

  getLatestSocket().emit('close', { code: 1006 });
  jest.advanceTimersByTime(1_999);
  expect(openSocket).toHaveBeenCalledTimes(2);

  jest.advanceTimersByTime(2_001);
  expect(openSocket).toHaveBeenCalledTimes(3);
});

test('stopping cancels a pending reconnection', async () => {
  const { openSocket, getLatestSocket, stopConnection } =
    await startConnection();
  getLatestSocket().emit('close', { code: 1006 });

  stopConnection();
  jest.advanceTimersByTime(120_000);

  expect(openSocket).toHaveBeenCalledTimes(1);
});

test('refused credentials are reported as a change of the account', async () => {
  const { getLatestSocket, onChanges } = await startConnection();

  getLatestSocket().emit('close', { code: 1008 });

  expect(onChanges).toHaveBeenCalledWith([{ tag: 'account' }]);
});
