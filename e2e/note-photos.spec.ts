import { expect, type Phone, test } from './support';
import { downloadProcedures, openNode, typeReading } from './support/rounds';
import { syncNow } from './support/sync';
import { PUMP_INLET_NODE } from './support/task-entry';
import { takePhotos } from './support/work-orders';

const NOTE_TEXT = 'Small drip at the inlet flange.';

/** The simulated camera's first two shots: 2000x1500, and 4032x3024 with EXIF orientation 6. */
const EXPECTED_SIZES = [
  { width: 1200, height: 1600 },
  { width: 1600, height: 1200 },
];

async function writeNoteWithPhotos(phone: Phone): Promise<void> {
  await phone.signIn();
  await downloadProcedures(phone);
  await openNode(phone, PUMP_INLET_NODE);
  await phone.goOffline();
  await typeReading(phone, '45');
  await phone.tap('Add note');
  await phone.getField('What did you find?').fill(NOTE_TEXT);
  await takePhotos(phone, 2);
}

async function restartAndReopenNote(phone: Phone): Promise<void> {
  await phone.restart();
  await phone.tap('Resume Pump round');
  await phone.tap('Finish your unsaved note');
}

/** Decodes every file of the preview's photo directories. Returns them by ascending width. */
async function measureStoredFiles(phone: Phone): Promise<object[]> {
  const files = await phone.page.evaluate(async () => {
    const measurements = [];
    for (const directoryName of await caches.keys()) {
      const directory = await caches.open(directoryName);
      for (const response of await directory.matchAll()) {
        const blob = await response.blob();
        const { width, height } = await createImageBitmap(blob);
        measurements.push({ type: blob.type, width, height });
      }
    }
    return measurements;
  });
  return files.sort((first, second) => first.width - second.width);
}

async function expectLoadedThumbnails(phone: Phone): Promise<void> {
  const images = phone.getButton(/^View photo \d$/).locator('img');
  await expect(images).toHaveCount(2);
  for (const image of await images.all()) {
    await expect(image).not.toHaveJSProperty('naturalWidth', 0);
  }
}

test('acceptance 8: a note with 2 photos shows both, stored upright at 1600 px', async ({
  phone,
}) => {
  await writeNoteWithPhotos(phone);

  await phone.tap('Save note');

  await expect(phone.getButton('Next')).toBeVisible();
  await expectLoadedThumbnails(phone);
  expect(await measureStoredFiles(phone)).toEqual(
    EXPECTED_SIZES.map((size) => ({ type: 'image/jpeg', ...size })),
  );
});

test('an unsaved note has its photos after a restart', async ({ phone }) => {
  await writeNoteWithPhotos(phone);

  await restartAndReopenNote(phone);

  await expectLoadedThumbnails(phone);
});

test('the photos of a note that was saved after a restart reach the database', async ({
  phone,
  runSql,
}) => {
  await writeNoteWithPhotos(phone);
  await restartAndReopenNote(phone);

  await phone.tap('Save note');
  await phone.getButton('Next').waitFor();
  await phone.goOnline();
  await phone.restart();
  await syncNow(phone);

  const photos = await runSql(
    `select width, height from photos join notes on notes.id = photos.parent_id
     where notes.text = $1 and length(content) > 0 order by width`,
    [NOTE_TEXT],
  );
  expect(photos).toEqual(EXPECTED_SIZES);
});

test('a drag in the viewer shows the next photo', async ({ phone }) => {
  const { mouse } = phone.page;
  await writeNoteWithPhotos(phone);
  await phone.tap('View photo 1');
  await phone.getButton('Zoom in').waitFor();

  await mouse.move(320, 400);
  await mouse.down();
  await mouse.move(80, 400, { steps: 8 });
  await mouse.up();

  await expect(phone.getText('Photo 2 of 2')).toBeVisible();
});
