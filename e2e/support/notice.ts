import { randomUUID } from 'node:crypto';

import type { Locator } from '@playwright/test';
import { t } from 'i18next';

import {
  createNotice,
  type NewNotice,
  type NotificationCategory,
} from '../../src/services/generated';
import type { Phone } from './Phone';
import { actAs, type Member } from './server';

/** Posts a notice from another phone, and returns its id. */
export async function postNotice(
  author: Member,
  notice: Partial<NewNotice> & { title: string },
): Promise<string> {
  const { data } = await createNotice({
    ...actAs(author),
    body: { id: randomUUID(), body: '', ...notice },
  });
  return data.id;
}

export function getCategorySwitch(
  phone: Phone,
  category: NotificationCategory,
): Locator {
  return phone.page.getByRole('switch', {
    name: t(`notification.categories.${category}`),
    exact: true,
  });
}
