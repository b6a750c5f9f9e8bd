import { Button, ConfirmDialog, TextField } from '@gaugewalk/ui';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { type RenderedApp, renderSignedInApp, runAndSettle } from '../../../test/render-app';
import { goBack } from '../go-back';
import { useLeaveGuard } from '../use-leave-guard';

function GuardedForm(): ReactNode {
  const [text, setText] = useState('');
  const guard = useLeaveGuard(text !== '');

  function saveAndLeave(): void {
    guard.allowLeave();
    goBack();
  }

  return (
    <>
      <TextField label="Form text" value={text} onChangeText={setText} />
      <Button label="Save" onPress={saveAndLeave} />
      <ConfirmDialog
        visible={guard.isAsking}
        title="Discard the text?"
        message="It has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={guard.confirmLeave}
        onCancel={guard.cancelLeave}
      />
    </>
  );
}

async function renderFormWithText(text: string): Promise<RenderedApp> {
  const app = await renderSignedInApp({
    url: '/guarded-form',
    extraRoutes: { '(signed-in)/guarded-form': GuardedForm },
  });
  await app.fill('Form text', text);
  return app;
}

test('without input, going back leaves at once', async () => {
  await renderFormWithText('');

  await runAndSettle(router.back);

  expect(screen.queryByLabelText('Form text')).toBeNull();
});

test('with input, going back and choosing to stay keeps the input', async () => {
  const app = await renderFormWithText('Seal leaks');
  await runAndSettle(router.back);

  await app.tap('Keep editing');

  expect(screen.getByLabelText('Form text')).toHaveDisplayValue('Seal leaks');
});

test('with input, going back and confirming leaves', async () => {
  const app = await renderFormWithText('Seal leaks');
  await runAndSettle(router.back);

  await app.tap('Discard');

  expect(screen.getByRole('heading', { name: 'Procedures' })).toBeOnTheScreen();
});

test('after allowLeave, going back leaves without a question', async () => {
  const app = await renderFormWithText('Seal leaks');

  await app.tap('Save');

  expect(screen.getByRole('heading', { name: 'Procedures' })).toBeOnTheScreen();
});
