import { MIN_PASSWORD_LENGTH } from '@gaugewalk/domain/console/users';
import { mdiEyeOffOutline, mdiEyeOutline } from '@mdi/js';
import { useState, type ComponentProps, type ReactNode } from 'react';

import { IconButton } from './button';
import { Field } from './fields';

export function NewPasswordField({
  label,
  error,
  ...inputProps
}: ComponentProps<'input'> & { label: string; error?: string }): ReactNode {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <Field label={label} error={error} hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}>
      {(attributes) => (
        <div className="flex">
          <input
            {...inputProps}
            {...attributes}
            type={isVisible ? 'text' : 'password'}
            autoComplete="new-password"
            spellCheck={false}
            className="field-control pr-11"
          />
          <IconButton
            icon={isVisible ? mdiEyeOffOutline : mdiEyeOutline}
            label={isVisible ? 'Hide characters' : 'Show characters'}
            className="-ml-10 scale-90"
            onClick={() => setIsVisible(!isVisible)}
          />
        </div>
      )}
    </Field>
  );
}
