import { expect } from '@playwright/test';

import { devServer } from './server';

/** The JSON of `mail.Message` in the server. */
export interface MailMessage {
  subject: string;
  text: string;
  html: string;
}

/** Waits for the message to `recipient` at `index`, counted from the oldest. */
export async function waitForMail(
  recipient: string,
  index = 0,
): Promise<MailMessage> {
  const fetchMessage = async () =>
    (await devServer.get<MailMessage[]>('/mail', { params: { to: recipient } }))
      .data[index];
  await expect.poll(fetchMessage).toBeDefined();
  return (await fetchMessage())!;
}

/** Returns the invite or reset link in that message. */
export async function waitForMailedLink(
  recipient: string,
  index = 0,
): Promise<string> {
  const { text } = await waitForMail(recipient, index);
  const url = /^https?:\S+$/m.exec(text)?.[0];
  if (!url) {
    throw new Error(`Message ${index} to ${recipient} has no link`);
  }
  return url;
}
