import { MAX_CONTROL_FONT_SCALE, Text, useAnnouncement } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

const FADE_DURATION_MS = 160;

interface TaskPromptProps {
  prompt: string;
  isCompact: boolean;
}

/** A long prompt gets smaller type and is never truncated: it can hold a safety instruction. */
export function TaskPrompt({ prompt, isCompact }: TaskPromptProps): ReactNode {
  const variant = getPromptVariant(prompt, isCompact);
  // The two larger variants would leave no space for the actions above the keypad.
  const isScaleLimited = isCompact && variant !== 'heading';
  useAnnouncement(prompt);

  return (
    <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)}>
      <Text
        role="heading"
        variant={variant}
        maxFontSizeMultiplier={isScaleLimited ? MAX_CONTROL_FONT_SCALE : undefined}
      >
        {prompt}
      </Text>
    </Animated.View>
  );
}

function getPromptVariant(prompt: string, isCompact: boolean): 'prompt' | 'value' | 'heading' {
  const maxLengths = isCompact ? { prompt: 24, value: 56 } : { prompt: 56, value: 100 };
  if (prompt.length <= maxLengths.prompt) return 'prompt';
  return prompt.length <= maxLengths.value ? 'value' : 'heading';
}
