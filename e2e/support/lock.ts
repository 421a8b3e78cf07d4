import { expect, type Locator } from '@playwright/test';
import { t } from 'i18next';

import type { Phone } from './Phone';

/** The phone's authentication prompts so far, and the answer to the next. */
interface LockPrompts {
  messages: string[];
  isAccepted: boolean;
}

export function getLockSwitch(phone: Phone): Locator {
  return phone.page.getByRole('switch', { name: t('lock.setting') });
}

/** Turns on the lock in Settings. Later prompts are cancelled until `isAccepted` is set. */
export async function enableLock(phone: Phone): Promise<LockPrompts> {
  const prompts: LockPrompts = { messages: [], isAccepted: true };
  phone.context.on('dialog', dialog => {
    prompts.messages.push(dialog.message());
    void (prompts.isAccepted ? dialog.accept() : dialog.dismiss());
  });
  await phone.openFromMenu(t('settings.title'));
  await getLockSwitch(phone).click();
  await expect(getLockSwitch(phone)).toBeChecked();
  prompts.isAccepted = false;
  return prompts;
}

/** Needs `context.clock.install()` before the launch. */
export async function leaveApp(phone: Phone, minutes: number): Promise<void> {
  await phone.setDeviceFlag('isInBackground', true);
  await phone.context.clock.fastForward(minutes * 60_000);
  await phone.setDeviceFlag('isInBackground', false);
}
