import '../../src/i18n';

import { setTimeout } from 'node:timers/promises';

import { expect, test as base } from '@playwright/test';
import i18next from 'i18next';

import { addDays, getInstant } from '../../src/utils/dates';
import { captureScreen } from './captureScreen';
import { Phone } from './Phone';
import {
  createDemo,
  createSchool,
  type Demo,
  getToday,
  type School,
  TIMEZONE,
} from './server';

export interface PhoneOptions {
  fontScale: number;
}

interface Fixtures {
  /** Delays a test that could otherwise run across the masjid's midnight. */
  stableDate: undefined;
  /** Fails the test if the app throws, or contacts a host other than loopback. */
  phone: Phone;
  /** A new masjid with a class of 12. */
  school: School;
  demo: Demo;
  /** Checks the current screen's accessibility and saves it as build/screenshots/<name>.<variant>.png. */
  capture: (name: string) => Promise<void>;
}

export const test = base.extend<Fixtures & PhoneOptions>({
  fontScale: [1, { option: true }],
  stableDate: [
    async ({}, provide, { timeout }) => {
      const midnight = getInstant(addDays(getToday(), 1), '00:00', TIMEZONE);
      const remainingMs = Date.parse(midnight) - Date.now();
      if (remainingMs < timeout) {
        await setTimeout(remainingMs + 1);
      }
      await provide(undefined);
    },
    { auto: true, timeout: 0 },
  ],
  phone: async ({ context, locale, fontScale }, provide) => {
    const problems: string[] = [];
    context.on('weberror', event => problems.push(String(event.error().stack)));
    context.on('request', request => {
      if (/^https?:\/\/(?!127\.0\.0\.1:)/.test(request.url())) {
        problems.push(`Request to another host: ${request.url()}`);
      }
    });
    await i18next.changeLanguage(locale);
    await provide(new Phone(context, fontScale));
    expect(problems).toEqual([]);
  },
  school: async ({}, provide) => provide(await createSchool(12)),
  demo: async ({}, provide) => provide(await createDemo()),
  capture: ({ phone }, provide, { project }) =>
    provide(name =>
      captureScreen(phone.page, name, project.name.replace('screens-', '')),
    ),
});

export { expect };
