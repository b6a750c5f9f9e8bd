import { mdiChevronDown } from '@mdi/js';
import { clsx } from 'clsx';
import { useId, type ComponentProps, type ReactNode } from 'react';

import { Icon } from './icon';
import type { SelectOption } from './select-options';

interface FieldProps {
  label: string;
  error?: string;
  hint?: ReactNode;
  hideLabel?: boolean;
  className?: string;
}

interface ControlAttributes {
  id: string;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
}

/** Lays out a label, a control and its error or hint, and links them for screen readers. */
export function Field({
  label,
  error,
  hint,
  hideLabel,
  className,
  children,
}: FieldProps & { children: (attributes: ControlAttributes) => ReactNode }): ReactNode {
  const id = useId();
  const messageId = error || hint ? `${id}-message` : undefined;

  return (
    <div className={clsx('flex min-w-0 flex-col gap-1', className)}>
      <label htmlFor={id} className={hideLabel ? 'sr-only' : 'text-sm font-semibold'}>
        {label}
      </label>
      {children({ id, 'aria-invalid': Boolean(error), 'aria-describedby': messageId })}
      <FieldMessage id={messageId} error={error} hint={hint} />
    </div>
  );
}

export function FieldMessage({
  id,
  error,
  hint,
}: Pick<FieldProps, 'error' | 'hint'> & { id?: string }): ReactNode {
  if (!error && !hint) return null;
  return (
    <p
      id={id}
      role={error ? 'alert' : undefined}
      className={clsx('text-sm', error ? 'text-danger font-semibold' : 'text-muted-foreground')}
    >
      {error || hint}
    </p>
  );
}

function splitFieldProps<Props extends FieldProps>(
  props: Props,
): [FieldProps, Omit<Props, keyof FieldProps>] {
  const { label, error, hint, hideLabel, className, ...controlProps } = props;
  return [{ label, error, hint, hideLabel, className }, controlProps];
}

export function TextField(props: FieldProps & ComponentProps<'input'>): ReactNode {
  const [fieldProps, inputProps] = splitFieldProps(props);
  return (
    <Field {...fieldProps}>
      {(attributes) => (
        <input autoComplete="off" {...inputProps} {...attributes} className="field-control" />
      )}
    </Field>
  );
}

export function TextAreaField(props: FieldProps & ComponentProps<'textarea'>): ReactNode {
  const [fieldProps, textAreaProps] = splitFieldProps(props);
  return (
    <Field {...fieldProps}>
      {(attributes) => (
        <textarea rows={3} {...textAreaProps} {...attributes} className="field-control" />
      )}
    </Field>
  );
}

export function SelectField({
  options,
  ...props
}: FieldProps & ComponentProps<'select'> & { options: readonly SelectOption[] }): ReactNode {
  const [fieldProps, selectProps] = splitFieldProps(props);
  return (
    <Field {...fieldProps}>
      {(attributes) => (
        <div className="relative">
          <select
            {...selectProps}
            {...attributes}
            className="field-control appearance-none truncate pr-9"
          >
            {options.map((option) => (
              <option key={option.value} value={option.value}>
                {option.label}
              </option>
            ))}
          </select>
          <Icon
            path={mdiChevronDown}
            className="text-muted-foreground pointer-events-none absolute top-2.5 right-2.5"
          />
        </div>
      )}
    </Field>
  );
}

export function CheckboxField({
  label,
  hint,
  className,
  ...inputProps
}: Pick<FieldProps, 'label' | 'hint'> & ComponentProps<'input'>): ReactNode {
  const messageId = useId();
  return (
    <div className={className}>
      <label className="flex min-h-8 w-fit cursor-pointer items-center gap-2.5">
        <input
          type="checkbox"
          aria-describedby={hint ? messageId : undefined}
          {...inputProps}
          className="accent-primary size-4.5 shrink-0"
        />
        {label}
      </label>
      <FieldMessage id={messageId} hint={hint} />
    </div>
  );
}
