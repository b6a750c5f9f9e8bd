import { act } from '@testing-library/react-native';

import { renderHookWithServices } from '../../../test/render-hook';
import { CommandError, type CommandResult } from '../../state/command-result';
import { REPEATED_TAP_WINDOW_MS, useCommand } from '../use-command';

const SUCCESS: CommandResult<string> = { isOk: true, value: 'record id' };
const FAILURE: CommandResult<string> = {
  isOk: false,
  error: new CommandError('not_saved', 'Not saved'),
};

function renderCommand(commandResult: CommandResult<string>) {
  const { services, result } = renderHookWithServices(useCommand);
  const command = jest.fn().mockResolvedValue(commandResult);
  const onSuccess = jest.fn();
  const runCommand = () => act(() => result.current.run(command, onSuccess));
  return { clock: services.clock, result, command, onSuccess, runCommand };
}

test('a command that succeeds passes its value to onSuccess', async () => {
  const { onSuccess, runCommand } = renderCommand(SUCCESS);

  await runCommand();

  expect(onSuccess).toHaveBeenCalledWith('record id');
});

test('a command that fails exposes its error and does not call onSuccess', async () => {
  const { result, onSuccess, runCommand } = renderCommand(FAILURE);

  await runCommand();

  expect(result.current.error?.code).toBe('not_saved');
  expect(onSuccess).not.toHaveBeenCalled();
});

test('a call while a command runs is ignored', async () => {
  const { result, command } = renderCommand(SUCCESS);

  await act(() => Promise.all([result.current.run(command), result.current.run(command)]));

  expect(command).toHaveBeenCalledTimes(1);
});

test.each([
  [300, 1],
  [REPEATED_TAP_WINDOW_MS, 2],
])('a call %i ms after a success makes the run count %i', async (delayMs, expectedRunCount) => {
  const { clock, command, runCommand } = renderCommand(SUCCESS);
  await runCommand();

  await clock.advance(delayMs);
  await runCommand();

  expect(command).toHaveBeenCalledTimes(expectedRunCount);
});

test('a call straight after a failure runs', async () => {
  const { command, runCommand } = renderCommand(FAILURE);
  await runCommand();

  await runCommand();

  expect(command).toHaveBeenCalledTimes(2);
});

test('a call straight after reset runs', async () => {
  const { result, command, runCommand } = renderCommand(SUCCESS);
  await runCommand();

  act(() => result.current.reset());
  await runCommand();

  expect(command).toHaveBeenCalledTimes(2);
});
