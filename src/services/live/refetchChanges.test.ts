import { QueryObserver } from '@tanstack/react-query';

import { createFakePlatform } from '../../../dev/fakes/fakePlatform';
import { type FakeUser, quranClass, users } from '../../../dev/fakes/seedData';
import { startSignedInServices } from '../../../dev/fakes/startSignedInServices';
import { createQueryClient } from '../queryClient';
import { createRefetcher } from './refetchChanges';

const classChanges = [
  { tag: 'register', classId: quranClass.id },
  { tag: 'class', classId: quranClass.id },
];

/** Mounts one loaded query with the tag `notice`. */
async function startRefetcher(user: FakeUser) {
  const platform = await createFakePlatform();
  const services = await startSignedInServices(platform, user);
  const queryClient = createQueryClient();
  const fetchNotices = jest.fn(() => Promise.resolve([]));
  new QueryObserver(queryClient, {
    queryKey: [{ tags: ['notice'] }],
    queryFn: fetchNotices,
    initialData: [],
    refetchOnMount: false,
  }).subscribe(() => undefined);
  const refetchChanges = createRefetcher({
    ...services,
    queryClient,
    membership: user.memberships[0],
  });
  return { server: platform.server, fetchNotices, refetchChanges };
}

test('300 changes in a burst cause two refetches', async () => {
  const { fetchNotices, refetchChanges } = await startRefetcher(users.teacher);

  await Promise.all(
    Array.from({ length: 300 }, () => refetchChanges([{ tag: 'notice' }])),
  );

  expect(fetchNotices).toHaveBeenCalledTimes(2);
});

test('an account change refreshes the account and no unrelated query', async () => {
  const { server, fetchNotices, refetchChanges } = await startRefetcher(
    users.teacher,
  );

  await refetchChanges([{ tag: 'account' }]);

  expect(server.listRequests('GET /me')).toHaveLength(1);
  expect(fetchNotices).not.toHaveBeenCalled();
});

test.each([
  ['teacher', 1],
  ['learner', 0],
] as const)(
  'changes of a class make a %s fetch %i offline snapshots',
  async (role, expectedCount) => {
    const { server, refetchChanges } = await startRefetcher(users[role]);

    await refetchChanges(classChanges);

    expect(server.listRequests('GET /classes/*/snapshot')).toHaveLength(
      expectedCount,
    );
  },
);

test('a register change with no class refreshes every snapshot', async () => {
  const { server, refetchChanges } = await startRefetcher(users.teacher);

  await refetchChanges([{ tag: 'register' }]);

  expect(server.listRequests('GET /classes/*/snapshot')).toHaveLength(1);
});

test('a failed refetch does not block the next', async () => {
  const { server, fetchNotices, refetchChanges } = await startRefetcher(
    users.teacher,
  );
  server.isReachable = false;
  await refetchChanges(classChanges);

  await refetchChanges([{ tag: '*' }]);

  expect(fetchNotices).toHaveBeenCalledTimes(1);
});
