import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { findSeriousViolations } from '../support/accessibility';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
const COLOR_SCHEMES = ['dark', 'light'] as const;
const PHONE_VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];
const MIN_TARGET_SIZE = 48;
const CONTROL_SELECTOR =
  ':is(button, a, input, textarea, [role=button], [role=radio], [role=tab], [role=switch]):visible';

/** Lists and charts measure themselves over several frames after a resize. */
async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    for (let frameCount = 0; frameCount < 10; frameCount += 1) {
      await new Promise(requestAnimationFrame);
    }
  });
}

function findSmallControls(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls
        .filter((control) => !control.closest('[aria-hidden=true]'))
        .flatMap((control) => {
          const { width, height } = control.getBoundingClientRect();
          const name = control.ariaLabel ?? control.textContent;
          return Math.round(Math.min(width, height)) < minSize ? `${name}: ${width}x${height}` : [];
        }),
    MIN_TARGET_SIZE,
  );
}

async function saveScreenshot(page: Page, fileName: string, fullPage = false): Promise<void> {
  await waitForLayout(page);
  const filePath = path.join(OUTPUT_DIRECTORY, `${fileName}.png`);
  await page.screenshot({ path: filePath, fullPage, animations: 'disabled' });
}

/** Saves the phone's screen in both themes and sizes, and checks accessibility and target sizes. */
export async function captureScreen(
  page: Page,
  name: string,
  { expectedViolations = [] }: { expectedViolations?: unknown[] } = {},
): Promise<void> {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of PHONE_VIEWPORTS) {
      await page.setViewportSize(viewport);
      await saveScreenshot(page, `phone/${name}-${colorScheme}-${viewport.width}`);
      expect.soft(await findSmallControls(page), `small controls on ${name}`).toEqual([]);
    }
    expect
      .soft(await findSeriousViolations(page), `violations on ${name}`)
      .toEqual(expectedViolations);
  }
}

/** Saves the console page in both themes, and checks its accessibility. */
export async function captureConsoleState(page: Page, name: string): Promise<void> {
  // A dialog covers only the viewport.
  const fullPage = (await page.getByRole('dialog').count()) === 0;
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `console/${name}-${colorScheme}`, fullPage);
    expect.soft(await findSeriousViolations(page), `violations on ${name}`).toEqual([]);
  }
}

/** Like `captureConsoleState`, once the page has loaded. */
export async function captureConsolePage(page: Page, name: string): Promise<void> {
  await expect(page.locator('main').first()).toBeVisible();
  await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);
  await captureConsoleState(page, name);
}
