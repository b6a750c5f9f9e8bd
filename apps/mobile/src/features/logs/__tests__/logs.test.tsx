import { fireEvent, screen } from '@testing-library/react-native';

import { buildPumpRound, buildRemoteLog } from '../../../../test/builders';
import { failUploads } from '../../../../test/fail-uploads';
import { selectOption, takePhotos } from '../../../../test/form-actions';
import { type RenderedApp, renderSignedInApp, runAndSettle } from '../../../../test/render-app';
import { addLog, queueLog } from '../../../../test/scenarios';
import { selectOwnLogs } from '../../../state';

async function renderNewLog(): Promise<RenderedApp> {
  const app = await renderSignedInApp({ url: '/logs', procedures: [buildPumpRound()] });
  await app.tap('New log');
  return app;
}

function renderSentLog(): Promise<RenderedApp> {
  return renderSignedInApp({
    url: '/logs',
    async seed(app) {
      await addLog(app);
      await app.account.sync.syncNow();
    },
  });
}

describe('the list', () => {
  test('a new log is listed under Today as queued', async () => {
    await renderSignedInApp({ url: '/logs', seed: queueLog });

    expect(screen.getByText('Today')).toBeOnTheScreen();
    expect(screen.getByText('Queued')).toBeOnTheScreen();
  });

  test('another operator’s log is not listed', async () => {
    await renderSignedInApp({
      url: '/logs',
      seed: async (app) => app.services.server.addDownloadItems('logs', [buildRemoteLog()]),
    });

    expect(screen.getByText('No logs yet')).toBeOnTheScreen();
  });

  test('after a kill, an unsaved log is offered again with its text', async () => {
    const app = await renderNewLog();
    await app.fill('What happened?', 'Steam at the');
    await app.restart('/logs');

    await app.tap(/You have an unsaved log/);

    expect(screen.getByLabelText('What happened?')).toHaveDisplayValue('Steam at the');
  });
});

describe('the editor', () => {
  test('it saves the category, text, asset and photos', async () => {
    const app = await renderNewLog();

    await selectOption('Shift');
    await app.fill('What happened?', 'Pump swapped over.');
    await app.tap('Asset: Choose');
    await app.tap(/Feed pump P-12/);
    await takePhotos(app, 1);
    await app.tap('Save log');

    expect(screen.getByRole('button', { name: 'Pump swapped over.' })).toHaveTextContent(
      /Shift.*Feed pump P-12/,
    );
    expect(selectOwnLogs(app.store.getState())).toMatchObject([
      { text: 'Pump swapped over.', photo_ids: [expect.any(String)] },
    ]);
  });

  test('without text, saving shows an error beside the field', async () => {
    const app = await renderNewLog();

    await app.tap('Save log');

    expect(screen.getByText('Write what happened.')).toBeOnTheScreen();
  });

  test('when the write fails, it says so and keeps the text', async () => {
    const app = await renderNewLog();
    await app.fill('What happened?', 'Floor is wet.');
    app.services.databaseFiles.failNextWrite();

    await app.tap('Save log');

    expect(screen.getByText(/Not saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('What happened?')).toHaveDisplayValue('Floor is wet.');
  });

  test('three quick taps on Save log create one log', async () => {
    const app = await renderNewLog();
    await app.fill('What happened?', 'Floor is wet.');
    const button = screen.getByRole('button', { name: 'Save log' });

    await runAndSettle(() => {
      for (let tapCount = 0; tapCount < 3; tapCount += 1) fireEvent.press(button);
    });

    expect(screen.getAllByText('Floor is wet.')).toHaveLength(1);
  });

  test('closing with typed text asks before discarding it', async () => {
    const app = await renderNewLog();
    await app.fill('What happened?', 'Floor is wet.');

    await app.tap('Close');

    expect(screen.getByText('Discard this log?')).toBeOnTheScreen();
  });

  test('a safety log saved without signal tells the operator to call the control room', async () => {
    const app = await renderNewLog();
    await runAndSettle(() => app.services.setOnline(false));
    await selectOption('Safety');
    await app.fill('What happened?', 'Oil on the stairs.');

    await app.tap('Save log');

    expect(screen.getByText('Not sent. Call the control room.')).toBeOnTheScreen();
  });
});

describe('a saved log', () => {
  test('once sent, it can be neither edited nor deleted', async () => {
    const app = await renderSentLog();

    await app.tap(/Floor is wet/);

    expect(screen.getByText('Sent')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit log|Delete log/ })).not.toBeOnTheScreen();
  });

  test('a correction is a second log, and the original is marked as corrected', async () => {
    const app = await renderSentLog();
    await app.tap(/Floor is wet/);

    await app.tap('Write a correction');
    await app.fill('What happened?', 'Stairs are wet.');
    await app.tap('Save log');
    await app.tap('Back');

    expect(screen.getByRole('button', { name: /Stairs are wet/ })).toHaveTextContent(/Correction/);
    expect(screen.getByRole('button', { name: /Floor is wet/ })).toHaveTextContent(/Corrected/);
  });

  test('when its upload has failed, it shows the server’s message', async () => {
    await renderSignedInApp({
      async seed(app) {
        const logId = await addLog(app);
        await failUploads(app, [logId]);
        return `/logs/${logId}`;
      },
    });

    expect(screen.getByText('The server said: Storage is full.')).toBeOnTheScreen();
  });

  test('a link to an unknown log says that it is not on this phone', async () => {
    await renderSignedInApp({ url: '/logs/unknown' });

    expect(screen.getByText('This log isn’t on this phone')).toBeOnTheScreen();
  });
});
