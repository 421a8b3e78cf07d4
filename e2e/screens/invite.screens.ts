import { t } from 'i18next';

import { expect, test } from '../support/fixtures';
import { openFromOffice } from '../support/office';

test('invites and join links', async ({ phone, demo, capture }) => {
  await phone.signIn(demo.admin);
  await openFromOffice(phone, 'Invites');
  await capture('invites');
  await phone.tapButton(`${t('common.moreActions')}, Fatima Noor`);
  await capture('invites-actions');
  await phone.tapButton(t('invite.revoke.action'));
  await capture('invites-revoke');
  await phone.tapDialogButton(t('common.cancel'));
  await phone.tapButton(t('common.back'));

  await phone.tapButton(t('invite.links.title'));
  await capture('invite-links');
  await phone.tapButton(t('invite.links.new'));
  await capture('invite-link-editor');
  await phone.tapButton(t('common.close'));
  await phone.setOnline(false);
  await capture('invite-links-offline');
});

test('a masjid’s first invite', async ({ phone, school, capture }) => {
  await phone.signIn(school.admin);
  await openFromOffice(phone, 'JoinLinks');
  await capture('invite-links-empty');
  await phone.tapButton(t('common.back'));
  await phone.tapButton(t('invite.title'));
  await capture('invites-empty');

  await phone.tapButton(t('invite.create'));
  await capture('invite-editor');
  await phone
    .getField(t('invite.editor.name'))
    .fill(school.teacher.displayName);
  await phone.getField(t('account.email')).fill(school.teacher.email);
  await phone.tapButton(t('invite.editor.submit'));
  await expect(
    phone.getText(t('invite.errors.invite_duplicate_staff')),
  ).toBeVisible();
  await capture('invite-editor-duplicate');
});
