import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { API_PORT } from './addresses';
import { test as base } from './fixtures';
import { devServer } from './server';

const REPLICA_PORT = API_PORT + 1;

export const test = base.extend<{
  /** The address of a second server process on the first one's database. One test at a time may use it. */
  replicaUrl: string;
}>({
  replicaUrl: async ({}, provide) => {
    const databaseUrl = new URL(
      String(process.env.DATABASE_URL ?? 'postgres://localhost:5432'),
    );
    databaseUrl.pathname = (await devServer.get<string>('/database')).data;
    const replica = spawn('go', ['-C', 'server', 'run', './dev'], {
      env: {
        ...process.env,
        PORT: String(REPLICA_PORT),
        DATABASE_URL: databaseUrl.href,
        TEMPORARY_JOB_QUEUE: 'true',
      },
      stdio: ['ignore', 'pipe', 'inherit'],
      // `go run` forwards no signal, so the server is stopped through its process group.
      detached: true,
    });
    const closed = once(replica, 'close');
    // The server prints its address once it is listening.
    await Promise.race([once(replica.stdout, 'data'), closed]);
    if (replica.pid === undefined || replica.exitCode !== null) {
      throw new Error(
        `The server on port ${REPLICA_PORT} exited with code ${replica.exitCode}`,
      );
    }
    await provide(`http://127.0.0.1:${REPLICA_PORT}`);
    process.kill(-replica.pid, 'SIGINT');
    await closed;
  },
});
