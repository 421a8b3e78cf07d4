import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';
import which from 'which';

import {
  API_PORT,
  API_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/addresses';
import type { PhoneOptions } from './e2e/support/fixtures';

function findChromium(): string {
  const names = [
    String(process.env.CHROMIUM_PATH ?? ''),
    'chromium',
    'chromium-browser',
    'google-chrome',
  ];
  const path = names
    .map(name => name && which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!path) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return path;
}

const screenVariants = {
  light: {},
  dark: { colorScheme: 'dark', viewport: { width: 430, height: 932 } },
  'right-to-left': { locale: 'ur' },
  'large-text': {
    locale: String(process.env.LARGE_TEXT_LANGUAGE ?? 'de'),
    fontScale: 2,
    viewport: { width: 320, height: 693 },
  },
} as const;

export default defineConfig<PhoneOptions>({
  testDir: 'e2e',
  outputDir: 'build/test-results',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: Math.min(availableParallelism(), 4),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    { name: 'benchmark', testMatch: '*.benchmark.ts' },
    ...Object.entries(screenVariants).map(([variant, use]) => ({
      name: `screens-${variant}`,
      testMatch: '*.screens.ts',
      use,
    })),
  ],
  webServer: [
    {
      command: 'go -C server run ./dev',
      env: { PORT: String(API_PORT), TEMPORARY_DATABASE: 'true' },
      url: `${API_URL}/healthz`,
      timeout: 300_000,
      gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 },
    },
    {
      command: `sirv dev/dist --quiet --dev --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      env: { PORT: String(PREVIEW_PORT) },
      url: PREVIEW_URL,
    },
  ],
});
