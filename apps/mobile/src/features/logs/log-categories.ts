import type { LogCategory } from '@gaugewalk/domain';
import type { IconName, Tone } from '@gaugewalk/ui';

export const LOG_CATEGORY_STYLES: Record<
  LogCategory,
  { icon: IconName; tone: Tone; description: string }
> = {
  shift: {
    icon: 'swap-horizontal',
    tone: 'primary',
    description: 'For the next shift. It appears in Shift handover.',
  },
  observation: {
    icon: 'eye-outline',
    tone: 'neutral',
    description: 'Something you noticed that needs no work yet.',
  },
  safety: {
    icon: 'shield-alert-outline',
    tone: 'warning',
    description: 'A hazard or near miss. It appears in Shift handover.',
  },
  other: { icon: 'text-box-outline', tone: 'neutral', description: 'Anything else worth keeping.' },
};
