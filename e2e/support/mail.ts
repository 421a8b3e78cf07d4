import { expect } from '@playwright/test';

import { devServer } from './server';

/** The JSON of `mail.Message` in the server. */
interface MailMessage {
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

/** Returns the invite or reset link in the first message to `recipient`. */
export async function waitForMailedLink(recipient: string): Promise<string> {
  const { text } = await waitForMail(recipient);
  const url = /^https?:\S+$/m.exec(text)?.[0];
  if (!url) {
    throw new Error(`The first message to ${recipient} has no link`);
  }
  return url;
}
