import type { Role, User } from '@gaugewalk/domain';
import {
  ROLE_LABELS,
  userInputSchema,
  userProfileSchema,
  type UserInput,
  type UserProfile,
} from '@gaugewalk/domain/console/users';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { sendRequest } from '../../api/client';
import { pickDirtyValues } from '../../api/dirty-values';
import { omitFieldError, setFieldError } from '../../api/field-errors';
import { Banner } from '../../components/banner';
import { SelectField, TextField } from '../../components/fields';
import { FormDialog } from '../../components/form-dialog';
import { NewPasswordField } from '../../components/new-password-field';
import { buildOptions } from '../../components/select-options';
import { useToast } from '../../components/toast';
import { useSession } from '../../session/session-context';

type UserFormValues = UserProfile & Partial<UserInput>;

const ROLE_OPTIONS = buildOptions(ROLE_LABELS);

const ROLE_HINTS: Record<Role, string> = {
  operator: 'Walks rounds, raises requests and writes logs in the phone app.',
  supervisor: 'Also uses this console: reviews results, publishes procedures and manages users.',
};

interface UserDialogProps {
  /** The user to edit. Without it, the dialog adds one. */
  user?: User;
  onClose: () => void;
}

export function UserDialog({ user, onClose }: UserDialogProps): ReactNode {
  const session = useSession();
  const showToast = useToast();
  const { register, control, handleSubmit, setError, formState } = useForm<UserFormValues>({
    resolver: zodResolver(user ? userProfileSchema : userInputSchema),
    defaultValues: user ?? { display_name: '', email: '', role: 'operator', password: '' },
  });
  const { errors, isDirty, dirtyFields } = formState;
  const role = useWatch({ control, name: 'role' });
  const saveMutation = useMutation({
    mutationFn: (values: UserFormValues) =>
      user
        ? sendRequest('PUT', `/users/${user.id}`, pickDirtyValues(values, dirtyFields))
        : sendRequest('POST', '/users', values),
    onSuccess: (_response, values) => {
      showToast(`${values.display_name} ${user ? 'saved' : 'added'}`);
      onClose();
    },
    onError: (error) => setFieldError(setError, error, 'email_taken', 'email'),
  });

  return (
    <FormDialog
      title={user ? 'Edit user' : 'Add user'}
      description={!user && 'No email is sent. Give them the password yourself.'}
      submitLabel={user ? 'Save' : 'Add user'}
      onSubmit={handleSubmit((values) => (isDirty ? saveMutation.mutate(values) : onClose()))}
      isDirty={isDirty}
      isPending={saveMutation.isPending}
      error={omitFieldError(saveMutation.error, 'email_taken')}
      onClose={onClose}
    >
      <TextField label="Name" error={errors.display_name?.message} {...register('display_name')} />
      <TextField label="Email" type="email" error={errors.email?.message} {...register('email')} />
      <SelectField
        label="Role"
        options={ROLE_OPTIONS}
        hint={ROLE_HINTS[role]}
        {...register('role')}
      />
      {user?.id === session.user.id && role === 'operator' && (
        <Banner tone="warning">You will lose access to this console when you save.</Banner>
      )}
      {!user && (
        <NewPasswordField
          label="Password"
          error={errors.password?.message}
          {...register('password')}
        />
      )}
    </FormDialog>
  );
}
