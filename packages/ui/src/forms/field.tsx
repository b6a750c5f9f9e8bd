import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../feedback/use-announcement';
import { Icon } from '../primitives/icon';
import { Text } from '../primitives/text';
import { cn } from '../theme/class-names';

export interface FieldProps {
  label: string;
  /** Leaves `label` as the accessible name only. */
  hideLabel?: boolean;
  error?: string | null;
  /** Shown below the control while there is no `error`. */
  hint?: string;
  className?: string;
}

export function Field({
  label,
  hideLabel = false,
  error,
  hint,
  className,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error);
  return (
    <View className={cn('gap-1.5', className)}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <View className="flex-row gap-1.5">
          <Icon name="alert-circle-outline" size={18} color="danger" className="pt-px" />
          <Text role="alert" variant="label" color="danger" className="flex-1">
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}

/** The border of a control, drawn over it so that the wider focus ring does not move the content. */
export function FieldOutline({
  isFocused,
  hasError,
}: {
  isFocused: boolean;
  hasError: boolean;
}): ReactNode {
  return (
    <View
      className={cn(
        'pointer-events-none absolute inset-0 rounded-xl border border-border',
        isFocused && 'border-2 border-primary',
        hasError && 'border-2 border-danger',
      )}
    />
  );
}
