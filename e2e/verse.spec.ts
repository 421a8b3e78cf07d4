import { getDailyVerse } from '../src/services/generated';
import { expect, test } from './support/fixtures';
import { actAs } from './support/server';

test('a learner opens the verse from Home, plays it and pauses it', async ({
  phone,
  school,
}) => {
  await phone.signIn(school.learner);
  await phone.tapButton('Daily verse');
  await expect(phone.getButton('Qur’an text, Tanzil Project')).toBeVisible();

  await phone.tapButton('Play recitation');

  const progress = phone.page.getByRole('progressbar', { name: 'Recitation' });
  await expect(progress).toHaveAttribute('aria-valuenow', /^[1-9]/);

  await phone.tapButton('Pause recitation');

  await expect(phone.getButton('Play recitation')).toBeEnabled();
  await expect(progress).toBeVisible();
});

test('after a cold start offline, the verse shows and play is disabled', async ({
  phone,
  school,
}) => {
  const { data: verse } = await getDailyVerse(actAs(school.teacher));
  await phone.signIn(school.teacher);
  await expect(phone.getButton('Play recitation')).toBeEnabled();
  await phone.setOnline(false);

  await phone.restartApp();

  await expect(phone.getText(verse.arabic!.text)).toBeVisible();
  await expect(phone.getButton('Play recitation')).toBeDisabled();
});
