import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildRemoteWorkOrder } from '../../../../test/builders';
import {
  createTestServices,
  type RenderedApp,
  renderSignedInApp,
  runAndSettle,
} from '../../../../test/render-app';

/** Opens another operator's request, whose two photos are only on the server. */
function renderRemotePhotos(): Promise<RenderedApp> {
  const services = createTestServices();
  const workOrder = buildRemoteWorkOrder({ photo_ids: [randomUUID(), randomUUID()] });
  services.server.addDownloadItems('work-orders', [workOrder]);
  return renderSignedInApp({ services, procedures: [], url: `/requests/${workOrder.id}` });
}

function getImages(): ReturnType<typeof screen.queryAllByTestId> {
  return screen.queryAllByTestId('photo-image', { includeHiddenElements: true });
}

async function fireImageEvents(eventName: 'load' | 'error', data: object): Promise<void> {
  for (const image of getImages()) {
    await runAndSettle(() => fireEvent(image, eventName, { nativeEvent: { ...data } }));
  }
}

function dragLeft(): Promise<void> {
  return runAndSettle(() =>
    fireGestureHandler(getByGestureTestId('photo-pan'), [
      { state: State.ACTIVE, translationX: -20 },
      { state: State.END, translationX: -150 },
    ]),
  );
}

test('a remote photo is cached in memory only', async () => {
  await renderRemotePhotos();

  expect(getImages().map((image) => image.props.cachePolicy)).toEqual(['memory', 'memory']);
});

test('offline, a remote photo says that it needs a connection', async () => {
  const app = await renderRemotePhotos();

  await runAndSettle(() => app.services.setOnline(false));

  expect(screen.getAllByText('Needs a connection')).toHaveLength(2);
});

test('a photo that fails to load is replaced by a placeholder', async () => {
  await renderRemotePhotos();

  await fireImageEvents('error', { error: 'timeout' });

  expect(getImages()).toHaveLength(0);
  expect(screen.getAllByText('Not available')).toHaveLength(2);
});

test('while a photo is loading, the viewer has no zoom button', async () => {
  const app = await renderRemotePhotos();

  await app.tap('View photo 1');

  expect(screen.queryByRole('button', { name: 'Zoom in' })).toBeNull();
});

test('a photo that failed to load is loaded again after a reconnection', async () => {
  const app = await renderRemotePhotos();
  await fireImageEvents('error', { error: 'timeout' });

  await runAndSettle(() => app.services.setOnline(false));
  await runAndSettle(() => app.services.setOnline(true));

  expect(getImages()).toHaveLength(2);
});

test('a drag to the left shows the next photo', async () => {
  const app = await renderRemotePhotos();
  await app.tap('View photo 1');

  await dragLeft();

  expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
});

test('a drag on a zoomed photo stays on that photo', async () => {
  const app = await renderRemotePhotos();
  await app.tap('View photo 1');
  await fireImageEvents('load', { source: {} });
  await app.tap('Zoom in');

  await dragLeft();

  expect(screen.getByText('Photo 1 of 2')).toBeOnTheScreen();
});
