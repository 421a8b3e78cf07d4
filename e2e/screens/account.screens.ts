import { t } from 'i18next';

import type { Account, Membership } from '../../src/services/generated';
import {
  createInviteUrl,
  createJoinUrl,
  openLink,
  openSwitcher,
} from '../support/accounts';
import { API_URL } from '../support/addresses';
import { expect, test } from '../support/fixtures';
import { waitForMailedLink } from '../support/mail';
import type { Phone } from '../support/Phone';

/** Restarts the app in a state that only the provider or the office can cause. */
async function restartWithMemberships(
  phone: Phone,
  changeMemberships: (memberships: Membership[]) => Membership[],
) {
  await phone.context.route(`${API_URL}/me`, async route => {
    const account = (await (await route.fetch()).json()) as Account;
    await route.fulfill({
      json: { ...account, memberships: changeMemberships(account.memberships) },
    });
  });
  await phone.restartApp();
}

test('joining with a link', async ({ phone, demo, capture }) => {
  await phone.launchApp();
  await phone.tapButton(t('account.signIn.newHere'));
  await capture('join');
  await phone.getField(t('join.paste.label')).fill('ABCD');
  await phone.tapButton(t('common.next'));
  await capture('join-invalid');
  await phone.stallRequests('/auth/links/*');
  await openLink(phone, 'hudur://join/STALLED');
  await capture('join-link-loading');
  await phone.refuseRequests('/auth/links/*', 410, 'link_expired');
  await openLink(phone, 'hudur://invite/EXPIRED');
  await capture('join-link-expired');
  await phone.context.unrouteAll();

  await openLink(
    phone,
    await createInviteUrl(demo.admin, 'teacher', 'Maryam Farah'),
  );
  await expect(phone.getText(t('join.invite.caption'))).toBeVisible();
  await capture('join-invite');
  await openLink(phone, await createJoinUrl(demo.admin));
  await phone.getField(t('join.learnerName')).fill('Layla Khan');
  await capture('join-form');
  await phone.tapButton(t('join.class'));
  await capture('join-form-classes');
  await phone.tapChoice('Seerah');
  await phone.getField(t('account.email')).fill(demo.parent.email);
  await phone.getField(t('account.password')).fill('not her password');
  await phone.tapButton(t('join.enrolment.submit'));
  await phone
    .getText(t('account.errors.password_of_existing_login'))
    .scrollIntoViewIfNeeded();
  await capture('join-form-refused');

  await phone.context.route(`${API_URL}/join-enrolments`, async route => {
    const { items } = (await (await route.fetch()).json()) as {
      items: object[];
    };
    items.push(
      { id: demo.admin.userId, className: 'Arabic 1', status: 'approved' },
      { id: demo.teacher.userId, className: 'Hifz', status: 'declined' },
    );
    await route.fulfill({ json: { items } });
  });
  await phone.getField(t('account.password')).fill(demo.parent.password);
  await phone.tapButton(t('join.enrolment.submit'));
  await phone.getText(t('join.requests.declined')).scrollIntoViewIfNeeded();
  await capture('join-requests');
  await openLink(phone, await createJoinUrl(demo.admin));
  await expect(phone.getButton(t('join.learner'))).toBeVisible();
  await capture('join-form-signed-in');
  await phone.context.unrouteAll({ behavior: 'ignoreErrors' });
});

test('resetting, changing and deleting a login', async ({
  phone,
  school,
  capture,
}) => {
  await phone.launchApp();
  await phone.getField(t('account.email')).fill(school.admin.email);
  await phone.tapButton(t('account.forgot.title'));
  await capture('account-forgot');
  await phone.tapButton(t('account.forgot.submit'));
  await expect(phone.getText(t('account.forgot.sentTitle'))).toBeVisible();
  await capture('account-forgot-sent');
  await openLink(phone, await waitForMailedLink(school.admin.email));
  await phone.getField(t('account.newPassword')).fill(school.admin.password);
  await capture('account-reset');
  await phone.tapButton(t('common.save'));

  await phone.openFromMenu(t('settings.title'));
  await phone.tapButton(school.admin.displayName);
  await capture('account-profile');
  await phone.tapButton(t('account.changePassword'));
  await capture('account-password');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('common.close'));
  await capture('account-settings');
  await phone.tapButton(t('account.deletion.action'));
  await capture('account-delete');
  await phone.getField(t('account.password')).fill(school.admin.password);
  await phone.tapButton(t('account.deletion.submit'));
  await expect(phone.getText(t('common.errors.last_admin'))).toBeVisible();
  await capture('account-delete-last-admin');
});

test('switching, suspension and no membership', async ({
  phone,
  school,
  capture,
}) => {
  await phone.signIn(school.admin);
  await phone.setDeviceFlag('hasNoLock', true);
  await openLink(
    phone,
    await createInviteUrl(school.admin, 'learner', 'Emir Demir'),
  );
  await phone.tapButton(t('join.invite.submit'));
  await openSwitcher(phone);
  await capture('membership-switcher');
  await phone.tapChoice(school.admin.displayName);
  await capture('membership-switcher-password');
  await phone.getField(t('account.password')).fill(school.admin.password);
  await phone.tapDialogButton(t('account.switcher.submit'));
  await expect(phone.page.getByRole('dialog')).toBeHidden();

  await restartWithMemberships(phone, memberships =>
    memberships.map(membership => ({ ...membership, isSuspended: true })),
  );
  await expect(phone.getButton(t('account.suspended.export'))).toBeVisible();
  await capture('membership-suspended');
  await restartWithMemberships(phone, () => []);
  await expect(phone.getText(t('account.noMembership.title'))).toBeVisible();
  await capture('membership-none');
  await phone.context.unrouteAll({ behavior: 'ignoreErrors' });
});
