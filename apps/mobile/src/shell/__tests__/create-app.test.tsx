import path from 'node:path';

import { render } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';

import { createTestServices, runAndSettle } from '../../../test/render-app';
import { createSignedInApp } from '../../../test/signed-in-app';
import { createApp } from '../../app';

const APP_DIRECTORY = path.join(__dirname, '../../../app');

test('when Android mounts the root again, no database is opened a second time', async () => {
  jest.useFakeTimers();
  const services = createTestServices();
  await (await createSignedInApp({ services })).session.close();
  const App = createApp(services, getMockContext(APP_DIRECTORY));
  const firstRoot = render(<App />);
  await firstRoot.findByRole('heading', { name: 'Procedures' });
  const openDatabase = jest.spyOn(services.databaseFiles, 'open');

  firstRoot.unmount();
  render(<App />);
  await runAndSettle(() => undefined);

  expect(openDatabase).not.toHaveBeenCalled();
});
