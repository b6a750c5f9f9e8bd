import { IconButton } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

export function TorchButton({ isOn, onToggle }: { isOn: boolean; onToggle(): void }): ReactNode {
  return (
    <IconButton
      icon="flashlight"
      color="foreground"
      label={isOn ? 'Turn torch off' : 'Turn torch on'}
      selected={isOn}
      onPress={onToggle}
    />
  );
}
