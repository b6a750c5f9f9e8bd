import { MAX_TEXT_LENGTH, removeUnstorableCharacters } from '@gaugewalk/domain';
import { mdiCheck } from '@mdi/js';
import { useId, type ComponentProps, type ReactNode } from 'react';

import { FieldMessage, TextAreaField, TextField } from '../../../components/fields';
import { Icon } from '../../../components/icon';
import { toggleValue } from './list-edits';

type DraftFieldProps<Props> = Omit<Props, 'onChange'> & { onChange: (text: string) => void };

/** Admits only text that the server can store, so that a draft can always be saved. */
export function DraftTextField({
  onChange,
  ...props
}: DraftFieldProps<ComponentProps<typeof TextField>>): ReactNode {
  return (
    <TextField
      {...props}
      maxLength={MAX_TEXT_LENGTH}
      onChange={(event) => onChange(removeUnstorableCharacters(event.target.value))}
    />
  );
}

export function DraftTextArea({
  onChange,
  ...props
}: DraftFieldProps<ComponentProps<typeof TextAreaField>>): ReactNode {
  return (
    <TextAreaField
      {...props}
      maxLength={MAX_TEXT_LENGTH}
      onChange={(event) => onChange(removeUnstorableCharacters(event.target.value))}
    />
  );
}

interface FieldGroupProps {
  label: string;
  error?: string;
  hint?: string;
  children: ReactNode;
}

export function FieldGroup({ label, error, hint, children }: FieldGroupProps): ReactNode {
  const messageId = useId();
  return (
    <fieldset
      aria-describedby={error || hint ? messageId : undefined}
      className="min-w-0 space-y-1"
    >
      <legend className="text-sm font-semibold">{label}</legend>
      {children}
      <FieldMessage id={messageId} error={error} hint={hint} />
    </fieldset>
  );
}

interface ToggleGroupProps<Value> extends Omit<FieldGroupProps, 'children'> {
  options: readonly { value: Value; label: string }[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function ToggleGroup<Value>({
  options,
  values,
  onChange,
  ...groupProps
}: ToggleGroupProps<Value>): ReactNode {
  return (
    <FieldGroup {...groupProps}>
      <div className="flex flex-wrap gap-2">
        {options.map(({ value, label }, index) => (
          <button
            key={index}
            type="button"
            aria-pressed={values.includes(value)}
            onClick={() => onChange(toggleValue(values, value))}
            className="border-muted-foreground/50 hover:bg-muted aria-pressed:border-primary aria-pressed:bg-primary-soft aria-pressed:text-primary flex min-h-10 items-center gap-1 rounded-xl border px-3 font-semibold wrap-anywhere"
          >
            {values.includes(value) && <Icon path={mdiCheck} className="-ml-0.5 size-4" />}
            {label}
          </button>
        ))}
      </div>
    </FieldGroup>
  );
}
