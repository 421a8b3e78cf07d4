import arabic from '../src/i18n/locales/ar.json';
import urdu from '../src/i18n/locales/ur.json';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import {
  fetchStatusCounts,
  signInAndGoOffline,
  takeRegister,
} from './support/register';

async function getButtonSide(phone: Phone, label: string) {
  const { x } = (await phone.getButton(label).boundingBox())!;
  return x < phone.page.viewportSize()!.width / 2 ? 'left' : 'right';
}

async function switchToUrdu(phone: Phone) {
  await phone.openFromMenu('Settings');
  await phone.tapButton('Language');
  await phone.tapChoice('اردو');
}

test('acceptance 10: Urdu mirrors the layout and translates the text', async ({
  phone,
  school,
}) => {
  await phone.signIn(school.learner);
  expect(await getButtonSide(phone, 'Open menu')).toBe('left');

  await switchToUrdu(phone);

  await expect(phone.getText(urdu.settings.appearance)).toBeVisible();
  expect(await getButtonSide(phone, urdu.common.openMenu)).toBe('right');
});

test('a queued register survives a switch to Urdu and back', async ({
  phone,
  school,
}) => {
  await signInAndGoOffline(phone, school.teacher);
  await takeRegister(phone, ['Adam Nielsen']);
  await phone.tapButton('Done');

  await switchToUrdu(phone);
  await phone.tapButton(urdu.settings.language);
  await phone.tapChoice('English');
  await phone.setOnline(true);

  await expect
    .poll(() => fetchStatusCounts(school))
    .toMatchObject({ present: 11, absent: 1 });
});

test.describe('on an Arabic phone', () => {
  test.use({ locale: 'ar' });

  test('English is laid out left to right, also after a restart', async ({
    phone,
    school,
  }) => {
    await phone.signIn(school.learner);
    await phone.openFromMenu(arabic.settings.title);
    await phone.tapButton(arabic.settings.language);

    await phone.tapChoice('English');
    await expect(phone.getText('Appearance')).toBeVisible();
    await phone.restartApp();

    expect(await getButtonSide(phone, 'Open menu')).toBe('left');
  });
});

test('the language can be changed before signing in', async ({ phone }) => {
  await phone.launchApp();

  await phone.page.getByRole('button', { name: 'English' }).click();
  await phone.tapChoice('اردو');

  await expect(phone.getText(urdu.account.signIn.title)).toBeVisible();
});
