import { createFakeServices } from '../../../../test/fake-services';
import { createScanDecoder, type Scan, SCAN_IDLE_TIMEOUT_MS } from '../scan-decoder';

const SCANNER_INTERVAL_MS = 10;
const TYPING_INTERVAL_MS = 250;

/** A text field with a decoder. `dropsClear` models a `clear()` that React Native ignores. */
function createField({ dropsClear = false } = {}) {
  const { clock } = createFakeServices();
  const scans: Scan[] = [];
  let text = '';
  const decoder = createScanDecoder({
    clock,
    clearField() {
      if (!dropsClear) text = '';
    },
    onScan: (scan) => scans.push(scan),
  });

  return {
    clock,
    decoder,
    scans,
    sendKeys(keys: string, intervalMs = SCANNER_INTERVAL_MS) {
      for (const key of keys) {
        clock.advance(intervalMs);
        text += key;
        decoder.receiveText(text, clock.now().getTime());
      }
    },
    pressEnter: () => decoder.submitText(text, clock.now().getTime()),
  };
}

const P_12 = { code: 'P-12', method: 'peripheral' };

test.each([
  ['CR', 'P-12\r'],
  ['CR LF', 'P-12\r\n'],
  ['Tab', 'P-12\t'],
  ['STX and ETX', '\u0002P-12\u0003'],
  ['spaces and CR', ' P-12 \r'],
  ['no suffix', 'P-12'],
])('a code framed by %s is reported once', (_framing, keys) => {
  const field = createField();

  field.sendKeys(keys);
  field.clock.advance(10 * SCAN_IDLE_TIMEOUT_MS);

  expect(field.scans).toEqual([P_12]);
});

test('a suffix that arrives as two Enter keys is reported once', () => {
  const field = createField({ dropsClear: true });

  field.sendKeys('P-12');
  field.pressEnter();
  field.pressEnter();

  expect(field.scans).toEqual([P_12]);
});

test('a Tab suffix that moves the focus ends the scan', () => {
  const field = createField();

  field.sendKeys('P-12');
  field.decoder.flushScan();

  expect(field.scans).toEqual([P_12]);
});

test('P-120 with a pause before its last character is never reported as P-12', () => {
  const field = createField();

  field.sendKeys('P-12');
  field.sendKeys('0', SCAN_IDLE_TIMEOUT_MS - 1);
  field.clock.advance(SCAN_IDLE_TIMEOUT_MS);

  expect(field.scans).toEqual([{ code: 'P-120', method: 'peripheral' }]);
});

test.each([false, true])('two scans 20 ms apart stay separate (dropsClear: %s)', (dropsClear) => {
  const field = createField({ dropsClear });

  field.sendKeys('P-13');
  field.pressEnter();
  field.clock.advance(20);
  field.sendKeys('P-12');
  field.pressEnter();

  expect(field.scans.map(({ code }) => code)).toEqual(['P-13', 'P-12']);
});

test('two scans delivered in one change are reported in order', () => {
  const field = createField();

  field.decoder.receiveText('P-13\rP-12\r', 0);

  expect(field.scans.map(({ code }) => code)).toEqual(['P-13', 'P-12']);
});

test('a later scan that starts with the previous code is reported whole', () => {
  const field = createField();
  field.decoder.submitText('P-12', 0);
  field.clock.advance(SCAN_IDLE_TIMEOUT_MS);

  field.decoder.submitText('P-120', SCAN_IDLE_TIMEOUT_MS);

  expect(field.scans.map(({ code }) => code)).toEqual(['P-12', 'P-120']);
});

test('a code typed by hand is not reported before Enter', () => {
  const field = createField();

  field.sendKeys('P-12', TYPING_INTERVAL_MS);
  field.clock.advance(10 * SCAN_IDLE_TIMEOUT_MS);

  expect(field.scans).toEqual([]);
});

test('a code typed by hand is reported as manual', () => {
  const field = createField();

  field.sendKeys('P-12', TYPING_INTERVAL_MS);
  field.pressEnter();

  expect(field.scans).toEqual([{ code: 'P-12', method: 'manual' }]);
});

test('a typed code with some quick key pairs is reported as manual', () => {
  const field = createField();

  field.sendKeys('P-1', TYPING_INTERVAL_MS);
  field.sendKeys('2');
  field.pressEnter();

  expect(field.scans).toEqual([{ code: 'P-12', method: 'manual' }]);
});

test('one key and Enter pressed together are reported as manual', () => {
  const field = createField();

  field.sendKeys('7');
  field.pressEnter();

  expect(field.scans).toEqual([{ code: '7', method: 'manual' }]);
});

test('a stray key before a scan is no part of the code', () => {
  const field = createField();
  field.sendKeys('1');
  field.clock.advance(SCAN_IDLE_TIMEOUT_MS);

  field.sendKeys('44.5');
  field.pressEnter();

  expect(field.scans).toEqual([{ code: '44.5', method: 'peripheral' }]);
});

test('a code typed with a long pause is reported whole', () => {
  const field = createField();

  field.sendKeys('P-', TYPING_INTERVAL_MS);
  field.clock.advance(SCAN_IDLE_TIMEOUT_MS);
  field.sendKeys('12', TYPING_INTERVAL_MS);
  field.pressEnter();

  expect(field.scans).toEqual([{ code: 'P-12', method: 'manual' }]);
});

test.each([false, true])(
  'a scan of 45 straight after a scan of 4 keeps its first digit (dropsClear: %s)',
  (dropsClear) => {
    const field = createField({ dropsClear });

    field.sendKeys('4');
    field.pressEnter();
    field.sendKeys('45');
    field.pressEnter();

    expect(field.scans.map(({ code }) => code)).toEqual(['4', '45']);
  },
);

test('a reset discards an unfinished scan', () => {
  const field = createField();

  field.sendKeys('P-1');
  field.decoder.reset();
  field.clock.advance(SCAN_IDLE_TIMEOUT_MS);

  expect(field.scans).toEqual([]);
});
