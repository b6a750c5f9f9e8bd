import { formatDecimal, getLimitViolation, parseReading, type Task } from '@gaugewalk/domain';
import {
  Badge,
  type BadgeProps,
  cn,
  IconButton,
  MAX_CONTROL_FONT_SCALE,
  RangeBar,
  Text,
  useAnnouncement,
} from '@gaugewalk/ui';
import type { ComponentProps, ReactNode } from 'react';
import { type TextInputProps, View } from 'react-native';

import { useAppSelector } from '../../../shell';
import { type EntryTarget, selectEntryText, selectInputStatus } from '../entry-selectors';
import type { InputStatus } from '../input-status';
import type { KeypadKey } from '../keypad-input';
import { InputErrorMessage } from './input-error-message';
import { ScannerOverlay } from './scanner-overlay';
import { ValueCard } from './value-card';

const MAX_LARGE_UNIT_LENGTH = 5;
/** At a larger scale the limit badge would wrap onto a second line. */
const MAX_READING_FONT_SCALE = 1.2;

interface ReadingCardProps {
  target: EntryTarget;
  isCompact: boolean;
  /** Absent when the reading is read-only. */
  editor?: { scannerProps: TextInputProps; onKeyPress(key: KeypadKey): void };
  errorMessage?: string;
  /** Rendered below a divider. */
  children?: ReactNode;
}

/** The only part of a number task that subscribes to the typed text. */
export function ReadingCard({
  target,
  isCompact,
  editor,
  errorMessage,
  children,
}: ReadingCardProps): ReactNode {
  const { task } = target;
  const text = useAppSelector((state) => selectEntryText(state, target));
  const status = useAppSelector((state) => selectInputStatus(state, target));
  const reading = parseReading(text);
  const value = reading.isValid ? reading.value : null;
  const badge = getLimitBadge(task, status, value);
  const isOutOfLimit = status === 'out_of_limit';
  const displayText = formatDecimal(text);
  useAnnouncement(editor && text && [displayText, task.unit, badge?.label].join(' ').trim());

  return (
    <ValueCard isOutOfLimit={isOutOfLimit} className={cn(isCompact && 'gap-0 pt-0.5 pb-1.5')}>
      <View className="flex-row items-center">
        <View
          className={cn(
            'flex-1 flex-row flex-wrap content-center items-center justify-between gap-x-2 gap-y-0.5',
            isCompact ? 'min-h-12' : 'min-h-16',
          )}
        >
          <View className="max-w-full flex-row flex-wrap items-baseline gap-x-2">
            <Text
              testID="reading"
              aria-label={text === '' ? 'No reading yet' : undefined}
              role={text === '' ? 'img' : undefined}
              variant={getReadingVariant(text, isCompact)}
              maxFontSizeMultiplier={MAX_READING_FONT_SCALE}
              color={text === '' ? 'muted-foreground' : isOutOfLimit ? 'danger' : 'foreground'}
              className={cn(text === '' && 'font-body')}
            >
              {text === '' ? '– –' : displayText}
            </Text>
            {task.unit ? (
              <Text
                variant={task.unit.length > MAX_LARGE_UNIT_LENGTH ? 'heading' : 'value'}
                color="muted-foreground"
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                className="shrink font-heading"
              >
                {task.unit}
              </Text>
            ) : null}
          </View>
          {badge && <Badge {...badge} />}
          {editor && <ScannerOverlay aria-label="Reading" {...editor.scannerProps} />}
        </View>
        {editor && (
          <IconButton
            icon="backspace-outline"
            color="muted-foreground"
            label="Backspace"
            accessibilityHint="Hold to clear the reading"
            className="-mr-2 ml-1"
            onPress={() => editor.onKeyPress('backspace')}
            onLongPress={() => editor.onKeyPress('clear')}
          />
        )}
      </View>
      <InputErrorMessage message={errorMessage} />
      <RangeBar
        limits={task}
        value={value === null || status === 'partial' ? null : Number(value)}
        isOutOfLimit={isOutOfLimit}
      />
      {children ? <View className="border-t border-muted pt-2">{children}</View> : null}
    </ValueCard>
  );
}

function getLimitBadge(task: Task, status: InputStatus, value: string | null): BadgeProps | null {
  if (value === null || status === 'partial') return null;
  const violation = getLimitViolation(task, value);
  if (violation) {
    const label = `${violation.amount} ${violation.limit === 'max' ? 'above max' : 'below min'}`;
    return { label, tone: 'danger', icon: 'alert-outline' };
  }
  const hasLimits = task.min !== null || task.max !== null;
  return hasLimits ? { label: 'In range', tone: 'success', icon: 'check' } : null;
}

/** The largest variant in which `text` fits on one line of the narrowest screen. */
function getReadingVariant(
  text: string,
  isCompact: boolean,
): ComponentProps<typeof Text>['variant'] {
  if (text.length <= 6 && !isCompact) return 'reading';
  if (text.length <= 8) return 'display';
  return text.length <= 10 ? 'title' : 'prompt';
}
