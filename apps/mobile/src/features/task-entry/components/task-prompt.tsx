import { Text, useAnnouncement } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

const FADE_DURATION_MS = 160;

interface TaskPromptProps {
  prompt: string;
  isCompact: boolean;
}

/** A long prompt gets smaller type and is never truncated: it can hold a safety instruction. */
export function TaskPrompt({ prompt, isCompact }: TaskPromptProps): ReactNode {
  const [maxPromptLength, maxValueLength] = isCompact ? [24, 56] : [56, 100];
  const longVariant = prompt.length <= maxValueLength ? 'value' : 'heading';
  useAnnouncement(prompt);

  return (
    <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)}>
      <Text role="heading" variant={prompt.length <= maxPromptLength ? 'prompt' : longVariant}>
        {prompt}
      </Text>
    </Animated.View>
  );
}
