import {
  approveRegistration,
  generateEmail,
  submitRegistration,
} from '../support/accounts';
import { API_URL } from '../support/addresses';
import { test } from '../support/fixtures';
import { waitForMail, waitForMailedLink } from '../support/mail';

test('the public pages and the invite’s mail', async ({
  phone,
  fontScale,
  capture,
}) => {
  await phone.launchApp();
  const { page } = phone;
  const contactEmail = generateEmail();
  async function capturePage(name: string) {
    await page.evaluate(
      scale => void (document.documentElement.style.fontSize = `${scale}rem`),
      fontScale,
    );
    await capture(name);
  }

  await page.goto(API_URL);
  await capturePage('page-registration');
  await page.getByRole('button').click();
  await page.locator('small').first().waitFor();
  await page.getByRole('navigation').scrollIntoViewIfNeeded();
  await capturePage('page-registration-invalid');
  await submitRegistration(page, {
    name: 'Masjid Al-Huda',
    contactName: 'Salma Qureshi',
    contactEmail,
  });
  await capturePage('page-registration-received');

  await approveRegistration(contactEmail);
  await page.goto(await waitForMailedLink(contactEmail));
  await capturePage('page-link');
  await page.goto(`${API_URL}/join/UNKNOWN`);
  await capturePage('page-link-unknown');
  await page.goto('about:blank');
  await page.setContent((await waitForMail(contactEmail)).html);
  await capture('page-mail');
});
