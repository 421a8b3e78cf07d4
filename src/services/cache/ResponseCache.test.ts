import * as v from 'valibot';

import { InMemoryDatabase } from '../../../dev/fakes/InMemoryDatabase';
import { migrateDatabase } from '../database/migrations';
import {
  type CachedResource,
  ResponseCache,
  type TimestampedResponse,
} from './ResponseCache';

const earlierResponse = { readAt: '2027-01-09T09:00:00Z' };
const laterResponse = { readAt: '2027-01-09T09:00:00.1Z' };

const resource: CachedResource<TimestampedResponse> = {
  scope: 'membership',
  key: 'key',
  tags: [],
  schema: v.object({ readAt: v.string() }),
  fetchResponse: () => Promise.resolve({ data: earlierResponse }),
};

async function createCache() {
  const database = await InMemoryDatabase.open();
  migrateDatabase(database);
  return new ResponseCache(database);
}

test('a slow response does not replace one that the server read later', async () => {
  const cache = await createCache();
  const slowRefresh = cache.refresh(resource);
  cache.write(resource, laterResponse);

  await slowRefresh;

  expect(cache.read(resource)).toEqual(laterResponse);
});

test('a response that arrives after the cache is cleared is not stored', async () => {
  const cache = await createCache();
  const slowRefresh = cache.refresh(resource);
  cache.clear();

  await slowRefresh;

  expect(cache.read(resource)).toBeUndefined();
});
