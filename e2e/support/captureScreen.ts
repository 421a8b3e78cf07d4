import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { MIN_TARGET_SIZE } from '../../src/constants/theme';

const AXE_RULES = [
  'color-contrast',
  'button-name',
  'link-name',
  'label',
  'aria-command-name',
  'aria-toggle-field-name',
  'role-img-alt',
];
/** Covers a toast's or a sheet's layout pass. Animations are off under reduced motion. */
const SETTLE_DELAY_MS = 250;

/** A name that ends in "loading" captures the skeleton. Any other waits until it is gone. */
export async function captureScreen(
  page: Page,
  name: string,
  variant: string,
): Promise<void> {
  if (!name.endsWith('loading')) {
    await expect(
      page.getByRole('progressbar').and(page.locator(':not([aria-valuenow])')),
    ).toHaveCount(0);
  }
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: `build/screenshots/${name}.${variant}.png` });

  const problems = await page.evaluate(findLayoutProblems, MIN_TARGET_SIZE);
  if (variant === 'light' || variant === 'dark') {
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .withRules(AXE_RULES)
      .analyze();
    problems.push(
      ...violations.flatMap(({ id, nodes }) =>
        nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
      ),
    );
  }
  expect.soft(problems, `problems on the screen ${name}`).toEqual([]);
}

/** Runs in the page. Finds small targets, text outside the screen, and words that do not fit a line. */
function findLayoutProblems(minTargetSize: number): string[] {
  const findVisible = (selector: string) =>
    [...document.querySelectorAll(selector)].filter(
      element =>
        element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    );
  const controls = findVisible(
    'input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]',
  );
  const smallControls = controls.filter(control => {
    const { width, height } = control.getBoundingClientRect();
    return Math.round(Math.min(width, height)) < minTargetSize;
  });
  const clippedTexts = findVisible('[dir=auto]:not([role=tablist] *)').filter(
    text => {
      const { left, right } = text.getBoundingClientRect();
      return left < -1 || right > document.documentElement.clientWidth + 1;
    },
  );
  const splitWords = findVisible('[dir=auto]').flatMap(({ firstChild }) => {
    const words =
      firstChild?.nodeValue?.matchAll(
        /(?<!\S)\p{sc=Latin}+(?=\p{P}?(\s|$))/gu,
      ) ?? [];
    return [...words].filter(({ 0: word, index }) => {
      const range = document.createRange();
      range.setStart(firstChild!, index);
      range.setEnd(firstChild!, index + word.length);
      return (
        new Set([...range.getClientRects()].map(({ top }) => top)).size > 1
      );
    });
  });
  return [
    ...splitWords.map(([word]) => `word split across lines: ${word}`),
    ...smallControls.map(
      control => `target under ${minTargetSize} dp: ${control.ariaLabel}`,
    ),
    ...clippedTexts.map(text => `text outside the screen: ${text.textContent}`),
  ];
}
