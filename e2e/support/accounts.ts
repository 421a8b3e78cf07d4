import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';
import { t } from 'i18next';

import {
  createInvite,
  createJoinLink,
  type Role,
} from '../../src/services/generated';
import { waitForMailedLink } from './mail';
import { openFromOffice } from './office';
import type { Phone } from './Phone';
import { actAs, devServer, type Member } from './server';

export function generateEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.org`;
}

/** Fills in and sends the public page, which must be open. */
export async function submitRegistration(
  page: Page,
  values: { name: string; contactName: string; contactEmail: string },
): Promise<void> {
  for (const [name, value] of Object.entries(values)) {
    await page.locator(`input[name=${name}]`).fill(value);
  }
  await page.locator('select[name=timezone]').selectOption('Europe/Copenhagen');
  await page.getByRole('button').click();
  await expect(page.locator('form')).toHaveCount(0);
}

/** Runs the code of `hudur masjid approve`. */
export async function approveRegistration(contactEmail: string): Promise<void> {
  await devServer.post('/approvals', null, { params: { contactEmail } });
}

/** Delivers `url` to the running app, as a tap on a link does. */
export async function openLink(phone: Phone, url: string): Promise<void> {
  await phone.page.evaluate(fragment => void (location.hash = fragment), url);
}

/** Accepts the first invite that is mailed to `email`, on a phone that is signed out. */
export async function acceptInvite(
  phone: Phone,
  { email, password }: { email: string; password: string },
): Promise<void> {
  await openLink(phone, await waitForMailedLink(email));
  await expect(phone.getText(t('join.invite.caption'))).toBeVisible();
  await phone.getField(t('account.password')).fill(password);
  await phone.tapButton(t('join.invite.submit'));
  await expect(phone.getButton(t('common.openMenu'))).toBeVisible();
}

export async function createJoinUrl(admin: Member): Promise<string> {
  return (await createJoinLink({ ...actAs(admin), body: { id: randomUUID() } }))
    .data.url;
}

export async function createInviteUrl(
  admin: Member,
  role: Role,
  displayName: string,
): Promise<string> {
  const email = generateEmail();
  await createInvite({
    ...actAs(admin),
    body: { id: randomUUID(), role, displayName, email },
  });
  return waitForMailedLink(email);
}

export async function openSwitcher(phone: Phone): Promise<void> {
  await phone.tapButton(t('common.openMenu'));
  await phone.tapButton(t('account.switcher.title'));
}

export async function submitTeacherInvite(
  phone: Phone,
  email: string,
  className: string,
): Promise<void> {
  await openFromOffice(phone, 'Invites');
  await phone.tapButton('Invite someone');
  await phone.getField('Name').fill('Fatima Noor');
  await phone.getField('Email').fill(email);
  await phone.tapButton('Class (optional)');
  await phone.tapChoice(className);
  await phone.tapButton('Send invitation');
}

/** Returns the text that the share sheet receives. */
export async function shareNewJoinLink(phone: Phone): Promise<string> {
  await openFromOffice(phone, 'JoinLinks');
  await phone.tapButton('New join link');
  await phone.tapButton('Create link');
  await phone.tapButton('Share');
  return phone.page.evaluate(() =>
    String(localStorage.getItem('device.sharedText')),
  );
}
