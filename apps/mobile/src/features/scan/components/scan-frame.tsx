import { cn } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const CORNER_CLASSES = [
  'top-0 left-0 rounded-tl-3xl border-t-4 border-l-4',
  'top-0 right-0 rounded-tr-3xl border-t-4 border-r-4',
  'bottom-0 left-0 rounded-bl-3xl border-b-4 border-l-4',
  'right-0 bottom-0 rounded-br-3xl border-r-4 border-b-4',
];

/** The four corners that show where to hold a tag. It shrinks to the available height. */
export function ScanFrame({ hasError }: { hasError: boolean }): ReactNode {
  return (
    <View className="pointer-events-none h-60 w-60 shrink">
      {CORNER_CLASSES.map((cornerClasses) => (
        <View
          key={cornerClasses}
          className={cn(
            'absolute h-12 w-12',
            hasError ? 'border-danger' : 'border-foreground',
            cornerClasses,
          )}
        />
      ))}
    </View>
  );
}
