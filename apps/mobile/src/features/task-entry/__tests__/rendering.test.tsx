import { screen } from '@testing-library/react-native';

import { renderTaskEntry, typeReading } from '../../../../test/render-task-entry';
import * as taskEntryModule from '../use-task-entry';

it('a keypad press updates the reading without rendering the task view', async () => {
  const useTaskEntry = jest.spyOn(taskEntryModule, 'useTaskEntry');
  await renderTaskEntry();
  await typeReading('4');
  expect(useTaskEntry).toHaveBeenCalled();
  useTaskEntry.mockClear();

  await typeReading('2.5');

  expect(screen.getByTestId('reading')).toHaveTextContent('42.5');
  expect(useTaskEntry).not.toHaveBeenCalled();
});
