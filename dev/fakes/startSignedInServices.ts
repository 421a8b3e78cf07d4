import { startServices } from '../../src/services/startServices';
import type { FakePlatform } from './fakePlatform';
import type { FakeUser } from './seedData';

/** Starts the app's services, with no screen, and signs `user` in. */
export async function startSignedInServices(
  platform: FakePlatform,
  user: FakeUser,
) {
  const services = await startServices(platform);
  await services.auth.startSession({
    token: user.id,
    account: { ...user, readAt: platform.server.getTimestamp() },
  });
  return services;
}
