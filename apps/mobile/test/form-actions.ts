import { fireEvent, screen } from '@testing-library/react-native';

import { saveResult } from '../src/state';
import { type RenderedApp, runAndSettle } from './render-app';
import { renderTaskEntry, type TaskEntryApp } from './render-task-entry';

export const NOTE_FIELD_LABEL = 'What did you find?';

/** Opens Task entry on a task with limits 10 to 50 and the saved reading `value`. */
export function renderSavedReading(value = '30'): Promise<TaskEntryApp> {
  return renderTaskEntry({
    seed: ({ execute, reference }) => execute(saveResult({ ...reference, value })),
  });
}

/** Opens the editor of a new note on a saved reading. */
export async function renderNoteEditor(value?: string): Promise<TaskEntryApp> {
  const app = await renderSavedReading(value);
  await app.tap('Add note');
  return app;
}

export async function takePhotos(app: RenderedApp, shotCount: number): Promise<void> {
  await app.tap('Take photo');
  for (let index = 0; index < shotCount; index += 1) await app.tap('Shutter');
  await app.tap('Done');
}

export async function selectOption(name: string): Promise<void> {
  const option = await screen.findByRole('radio', { name });
  await runAndSettle(() => fireEvent.press(option));
}

export async function selectPriority(app: RenderedApp, name: string): Promise<void> {
  await app.tap(/^Priority: /);
  await selectOption(name);
}

/** Opens a blank form from the Requests tab and fills its required fields. */
export async function fillRequest(app: RenderedApp, title = 'Flange is dripping'): Promise<void> {
  await app.tap('New request');
  await app.tap('Asset: Choose');
  await app.tap(/Feed pump P-12/);
  await app.fill('Title', title);
}
