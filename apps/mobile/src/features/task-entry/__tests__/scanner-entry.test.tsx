import { screen } from '@testing-library/react-native';

import { fireTextChange, runAndSettle } from '../../../../test/render-app';
import {
  GUARD_TASK,
  REMARKS_TASK,
  renderTaskEntry,
  typeReading,
  VALVE_TASK,
} from '../../../../test/render-task-entry';
import { sendScannerInput } from '../../../../test/send-scanner-input';
import { SCAN_IDLE_TIMEOUT_MS } from '../../scan/scan-decoder';

async function sendFieldText(label: string, text: string): Promise<void> {
  await runAndSettle(() => fireTextChange(screen.getByLabelText(label), text));
}

describe('a peripheral on a number task', () => {
  it('replaces what was typed on the keypad', async () => {
    await renderTaskEntry();
    await typeReading('3');
    await sendScannerInput('42.5', 'Reading');
    expect(screen.getByTestId('reading')).toHaveTextContent('42.5');
  });

  it('stores 2,5 as 2.5 through Next, Previous and Next', async () => {
    const app = await renderTaskEntry({ tasks: [{}, GUARD_TASK] });
    await sendScannerInput('2,5', 'Reading');
    await app.tap('Next');
    await app.tap('Previous');
    await app.tap('Next');
    expect(app.getResult()).toMatchObject({ value: '2.5', revision: 1 });
  });

  it('names the ambiguity of 1,234', async () => {
    await renderTaskEntry();
    await sendScannerInput('1,234', 'Reading');
    expect(screen.getByText(/could mean 1\.234 or 1234/)).toBeOnTheScreen();
  });

  it.each(['P-12', '1.2.3', '--5', '12 3', '-'])('refuses %j and never saves it', async (code) => {
    const app = await renderTaskEntry();
    await sendScannerInput(code, 'Reading');
    expect(screen.getByText(`“${code}” is not a number.`)).toBeOnTheScreen();
    await app.tap('Next');
    expect(app.getResult()).toBeUndefined();
  });

  it('keeps the typed reading when it refuses a tag', async () => {
    await renderTaskEntry();
    await typeReading('46');
    await sendScannerInput('P-12', 'Reading');
    expect(screen.getByTestId('reading')).toHaveTextContent('46');
  });
});

describe('a scan task', () => {
  it.each(['VLV-7\r\n', 'VLV-7\r', 'VLV-7\t', '\u0002VLV-7\u0003'])(
    'holds VLV-7 after %j and does not advance',
    async (text) => {
      await renderTaskEntry({ tasks: [VALVE_TASK, GUARD_TASK] });
      await sendFieldText('Code', text);
      expect(screen.getByTestId('code')).toHaveTextContent('VLV-7');
      expect(screen.getByText('Task 1 of 2')).toBeOnTheScreen();
    },
  );

  it('holds a code without a suffix once the scanner is idle', async () => {
    const app = await renderTaskEntry({ tasks: [VALVE_TASK] });
    await sendFieldText('Code', 'VLV-7');
    await runAndSettle(() => app.services.clock.advance(SCAN_IDLE_TIMEOUT_MS));
    expect(screen.getByTestId('code')).toHaveTextContent('VLV-7');
  });

  it('holds only the second of two quick scans', async () => {
    await renderTaskEntry({ tasks: [VALVE_TASK] });
    await sendFieldText('Code', 'P-13\rP-12\r');
    expect(screen.getByTestId('code')).toHaveTextContent('P-12');
  });

  it('saves a code that the camera has read', async () => {
    const app = await renderTaskEntry({ tasks: [VALVE_TASK, GUARD_TASK] });
    await app.tap('Scan with camera');
    await app.scanWithCamera('VLV-7');
    await app.tap('Next');
    expect(app.getResult()?.value).toBe('VLV-7');
  });
});

describe('a peripheral on a text task', () => {
  it('saves the code without its suffix', async () => {
    const app = await renderTaskEntry({ tasks: [REMARKS_TASK, GUARD_TASK] });
    await sendFieldText('Answer', 'SN-0042\r\n');
    await app.tap('Next');
    expect(app.getResult()?.value).toBe('SN-0042');
  });
});
