import { idParamsSchema } from '@gaugewalk/domain/console/paging';
import { newProcedureSchema, type NewProcedure } from '@gaugewalk/domain/console/procedures';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useNavigate } from 'react-router';

import { requestJson } from '../../../api/client';
import { omitFieldError, setFieldError } from '../../../api/field-errors';
import { TextField } from '../../../components/fields';
import { FormDialog } from '../../../components/form-dialog';

export function NewProcedureDialog({ onClose }: { onClose: () => void }): ReactNode {
  const navigate = useNavigate();
  const { register, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(newProcedureSchema),
    defaultValues: { code: '', title: '' },
  });
  const createMutation = useMutation({
    mutationFn: (input: NewProcedure) => requestJson(idParamsSchema, 'POST', '/procedures', input),
    onSuccess: ({ id }) => navigate(`/procedures/${id}/edit`),
    onError: (error) => setFieldError(setError, error, 'procedure_code_taken', 'code'),
  });

  return (
    <FormDialog
      title="New procedure"
      description="It stays a draft until you publish it."
      submitLabel="Create draft"
      onSubmit={handleSubmit((input) => createMutation.mutate(input))}
      isDirty={formState.isDirty}
      isPending={createMutation.isPending}
      error={omitFieldError(createMutation.error, 'procedure_code_taken')}
      onClose={onClose}
    >
      <TextField
        label="Code"
        hint="Short and unique, such as PR-101."
        error={formState.errors.code?.message}
        {...register('code')}
      />
      <TextField label="Title" error={formState.errors.title?.message} {...register('title')} />
    </FormDialog>
  );
}
