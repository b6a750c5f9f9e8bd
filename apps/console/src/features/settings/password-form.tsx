import { passwordChangeSchema, type PasswordChange } from '@gaugewalk/domain/console/settings';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { hasErrorCode, sendRequest } from '../../api/client';
import { omitFieldError } from '../../api/field-errors';
import { ErrorBanner } from '../../components/banner';
import { Button } from '../../components/button';
import { TextField } from '../../components/fields';
import { NewPasswordField } from '../../components/new-password-field';
import { useToast } from '../../components/toast';
import { useSession } from '../../session/session-context';

export function PasswordForm(): ReactNode {
  const { user } = useSession();
  const showToast = useToast();
  const { register, handleSubmit, reset, setError, formState } = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { current_password: '', new_password: '' },
  });
  const changeMutation = useMutation({
    mutationFn: (values: PasswordChange) => sendRequest('PUT', '/password', values),
    onSuccess: () => {
      showToast('Password changed');
      reset();
    },
    onError: (error) => {
      if (!hasErrorCode(error, 'invalid_credentials')) return;
      setError(
        'current_password',
        { message: 'This is not your password.' },
        { shouldFocus: true },
      );
    },
  });

  return (
    <form
      noValidate
      onSubmit={handleSubmit((values) => changeMutation.mutate(values))}
      className="space-y-4"
    >
      {/* Tells password managers which account to update. */}
      <input hidden readOnly autoComplete="username" value={user.email} />
      <TextField
        label="Current password"
        type="password"
        autoComplete="current-password"
        error={formState.errors.current_password?.message}
        {...register('current_password')}
      />
      <NewPasswordField
        label="New password"
        error={formState.errors.new_password?.message}
        {...register('new_password')}
      />
      <ErrorBanner error={omitFieldError(changeMutation.error, 'invalid_credentials')} />
      <Button
        type="submit"
        variant={formState.isDirty ? 'primary' : 'secondary'}
        isPending={changeMutation.isPending}
      >
        Change password
      </Button>
    </form>
  );
}
