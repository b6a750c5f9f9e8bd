import { expect, type Phone, test } from '../support';
import { downloadProcedures, startRun, typeReading } from '../support/rounds';
import { writeLog } from '../support/sync';
import { selectAnswer } from '../support/task-entry';
import { fillRequest } from '../support/work-orders';
import { captureScreen } from './capture';

/** The scale of each text size at a system font scale of 1.5. Large sizes stop scaling earlier. */
const SCALES_BY_TEXT_SIZE = {
  xs: 1.5,
  sm: 1.5,
  md: 1.5,
  base: 1.5,
  lg: 1.5,
  xl: 1.5,
  '2xl': 1.3,
  '3xl': 1.3,
  '5xl': 1.2,
};

/** Restarts the app with `fontScale` 1.5. react-native-web has a constant 1 and no way to set it. */
async function restartWithFontScale(phone: Phone): Promise<void> {
  await phone.page.route(/\.(bundle|js)(\?|$)/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(/fontScale: ?1,/g, 'fontScale:1.5,');
    await route.fulfill({ response, body });
  });
  await phone.restart();
}

/** The browser has no system font scale, so this multiplies the theme's text sizes. */
async function enlargeText(phone: Phone): Promise<void> {
  await restartWithFontScale(phone);
  await phone.page.evaluate((scalesByTextSize) => {
    const root = document.documentElement;
    for (const [textSize, scale] of Object.entries(scalesByTextSize)) {
      for (const property of [`--text-${textSize}`, `--text-${textSize}--line-height`]) {
        const pixels = parseFloat(getComputedStyle(root).getPropertyValue(property));
        root.style.setProperty(property, `${pixels * scale}px`);
      }
    }
  }, SCALES_BY_TEXT_SIZE);
  // Text fields have a fixed size of 17px.
  await phone.page.addStyleTag({ content: 'input, textarea { font-size: 25.5px !important }' });
}

function captureLargeText(phone: Phone, screenName: string): Promise<void> {
  return captureScreen(phone.page, `large-text-${screenName}`);
}

test('a round with text at 150%', async ({ phone }) => {
  await enlargeText(phone);
  await captureLargeText(phone, 'sign-in');
  await phone.signIn();
  await downloadProcedures(phone);
  await captureLargeText(phone, 'procedures');
  await startRun(phone, 'Pump round');
  await captureLargeText(phone, 'procedure-detail');
  await phone.tap(/^P-12 inlet/);
  await phone.scanWithCamera('P-13');
  await captureLargeText(phone, 'scan');
  await phone.scanWithCamera('P-12');
  await typeReading(phone, '62');
  await captureLargeText(phone, 'reading');
  await phone.tap('Next');
  await expect(phone.getText('What to do')).toBeVisible();
  await captureLargeText(phone, 'instructions');
  await phone.tap('Add note to continue');
  await phone.tap('Control room informed');
  await captureLargeText(phone, 'note');
  await phone.tap('Save note');
  await phone.tap('History');
  await captureLargeText(phone, 'history');
  await phone.tap('Back');
  await phone.tap('Next');
  await selectAnswer(phone, 'No');
  await captureLargeText(phone, 'boolean');
  await phone.tap('Back');
  await phone.tap('Summary');
  await captureLargeText(phone, 'run-summary');
});

test('the tabs with text at 150%', async ({ phone }) => {
  await enlargeText(phone);
  await phone.signIn();
  await downloadProcedures(phone);
  await phone.goOffline();
  await fillRequest(phone, 'Flange is dripping');
  await captureLargeText(phone, 'request-form');
  await phone.tap('Submit request');
  await phone.getText('On this phone').waitFor();
  await captureLargeText(phone, 'requests');
  await phone.tap(/^Flange is dripping/);
  await captureLargeText(phone, 'request-detail');
  await phone.tap('Back');
  await writeLog(phone, 'Hose left across the walkway.');
  await captureLargeText(phone, 'logs');
  await phone.tap('New log');
  await captureLargeText(phone, 'log-editor');
  await phone.tap('Close');
  await phone.tap(/^Shift handover/);
  await captureLargeText(phone, 'handover');
  await phone.tap('Back');
  await phone.openTab('Sync');
  await captureLargeText(phone, 'sync');
  await phone.openTab('Settings');
  await captureLargeText(phone, 'settings');
});
