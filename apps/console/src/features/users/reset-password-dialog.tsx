import type { User } from '@gaugewalk/domain';
import { passwordResetSchema, type PasswordReset } from '@gaugewalk/domain/console/users';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { sendRequest } from '../../api/client';
import { FormDialog } from '../../components/form-dialog';
import { NewPasswordField } from '../../components/new-password-field';
import { useToast } from '../../components/toast';

export function ResetPasswordDialog({
  user,
  onClose,
}: {
  user: User;
  onClose: () => void;
}): ReactNode {
  const showToast = useToast();
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { password: '' },
  });
  const resetMutation = useMutation({
    mutationFn: (values: PasswordReset) => sendRequest('PUT', `/users/${user.id}/password`, values),
    onSuccess: () => {
      showToast(`Password reset for ${user.display_name}`);
      onClose();
    },
  });

  return (
    <FormDialog
      title={`Reset password for ${user.display_name}`}
      description="They will have to sign in again with the new password. Unsynced work stays on their phone and uploads once they do."
      submitLabel="Reset password"
      onSubmit={handleSubmit((values) => resetMutation.mutate(values))}
      isDirty={formState.isDirty}
      isPending={resetMutation.isPending}
      error={resetMutation.error}
      onClose={onClose}
    >
      <NewPasswordField
        label="New password"
        error={formState.errors.password?.message}
        {...register('password')}
      />
    </FormDialog>
  );
}
