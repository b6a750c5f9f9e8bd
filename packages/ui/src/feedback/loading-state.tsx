import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../primitives/text';
import { cn } from '../theme/class-names';
import { Spinner } from './spinner';

interface LoadingStateProps {
  label?: string;
  className?: string;
}

export function LoadingState({ label = 'Loading…', className }: LoadingStateProps): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-busy
      className={cn('grow items-center justify-center gap-4 p-8', className)}
    >
      <Spinner size="large" />
      <Text color="muted-foreground" className="text-center">
        {label}
      </Text>
    </View>
  );
}
