import { textSchema } from '@gaugewalk/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { hasErrorCode } from '../../api/client';
import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { TextAreaField } from '../../components/fields';
import { FormDialog } from '../../components/form-dialog';

interface CommentDialogProps<Item> {
  title: string;
  submitLabel: string;
  hint: string;
  commentSchema?: z.ZodString;
  /** The latest copy, which a refresh can replace while the dialog is open. */
  item: Item;
  /** Differs between two copies of `item` if the supervisor must see the change. */
  getVersion: (item: Item) => string;
  /** Shows the copy that `onSubmit` will receive. */
  children: (displayedItem: Item) => ReactNode;
  onSubmit: (displayedItem: Item, comment: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for a comment on a record. The decision applies only to the copy that it shows. */
export function CommentDialog<Item>({
  hint,
  commentSchema = textSchema,
  item,
  getVersion,
  children,
  onSubmit,
  ...dialogProps
}: CommentDialogProps<Item>): ReactNode {
  const queryClient = useQueryClient();
  const [displayedItem, setDisplayedItem] = useState(item);
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ comment: commentSchema })),
    defaultValues: { comment: '' },
  });
  const mutation = useMutation({
    mutationFn: (comment: string) => onSubmit(displayedItem, comment),
    onSuccess: dialogProps.onClose,
    onError: (error) => hasErrorCode(error, 'review_conflict') && queryClient.invalidateQueries(),
  });
  const isOutdated =
    !mutation.isPending && !mutation.isSuccess && getVersion(item) !== getVersion(displayedItem);

  function showLatestItem(): void {
    setDisplayedItem(item);
    mutation.reset();
  }

  return (
    <FormDialog
      {...dialogProps}
      isDirty={formState.isDirty}
      isPending={mutation.isPending}
      error={isOutdated ? null : mutation.error}
      onSubmit={handleSubmit(({ comment }) => mutation.mutate(comment))}
    >
      {isOutdated && (
        <Banner
          tone="warning"
          title="This changed after you opened it"
          action={
            <Button size="small" variant="primary" onClick={showLatestItem}>
              Show the change
            </Button>
          }
        >
          Nothing was saved yet. Your comment is kept.
        </Banner>
      )}
      <div className="bg-background flex flex-col gap-2 rounded-xl px-3.5 py-3">
        {children(displayedItem)}
      </div>
      <TextAreaField
        label="Comment"
        hint={hint}
        autoFocus
        error={formState.errors.comment?.message}
        {...register('comment')}
      />
    </FormDialog>
  );
}
