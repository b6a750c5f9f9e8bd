import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { SignInForm } from '../../session/session-state';
import { useCommand, useSession, useSessionController } from '../../shell';
import type { CommandError } from '../../state';
import { formatServerAddress } from './format-server-address';

export interface SignInState {
  fields: SignInForm;
  fieldErrors: Partial<Record<keyof SignInForm, string>>;
  /** A failure that belongs to no single field. */
  formError: CommandError | null;
  isSubmitting: boolean;
  changeFields(changes: Partial<SignInForm>): void;
  submitForm(): void;
}

export function useSignIn(onSignedIn?: () => void): SignInState {
  const sessionController = useSessionController();
  const { account, serverAddress } = useSession();
  const { run, isRunning, error, reset } = useCommand();
  const [fields, setFields] = useState<SignInForm>({
    serverAddress: formatServerAddress(serverAddress),
    email: account?.user.email ?? '',
    password: '',
  });

  const fieldErrors = error?.fieldErrors ?? {};
  return {
    fields,
    fieldErrors,
    formError: Object.keys(fieldErrors).length === 0 ? error : null,
    isSubmitting: isRunning,
    changeFields(changes) {
      // Autofill changes two fields before the next render.
      setFields((currentFields) => ({ ...currentFields, ...changes }));
      reset();
    },
    submitForm() {
      Keyboard.dismiss();
      void run(() => sessionController.signIn(fields), onSignedIn);
    },
  };
}
