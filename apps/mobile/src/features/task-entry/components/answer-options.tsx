import type { Task } from '@gaugewalk/domain';
import {
  cn,
  Icon,
  type IconName,
  MAX_CONTROL_FONT_SCALE,
  Select,
  Text,
  TONE_STYLES,
} from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useAppSelector } from '../../../shell';
import { type EntryTarget, selectEntryText } from '../entry-selectors';

/** A pick-list with more choices than this opens as a list. */
const MAX_INLINE_CHOICE_COUNT = 4;
/** A pick-list with a longer choice than this opens as a list. */
const MAX_INLINE_CHOICE_LENGTH = 32;

const BOOLEAN_OPTIONS: { value: string; label: string; icon: IconName }[] = [
  { value: 'true', label: 'Yes', icon: 'check' },
  { value: 'false', label: 'No', icon: 'close' },
];

interface AnswerOptionsProps {
  target: EntryTarget;
  onSelect(value: string): void;
}

export function BooleanOptions({ target, onSelect }: AnswerOptionsProps): ReactNode {
  const selectedValue = useAppSelector((state) => selectEntryText(state, target));
  return (
    <View role="radiogroup" aria-label="Answer" className="flex-row gap-3">
      {BOOLEAN_OPTIONS.map(({ value, label, icon }) => {
        const style = getOptionStyle(target.task, value, selectedValue);
        return (
          <Pressable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={value === selectedValue}
            accessibilityHint={style.isOutOfLimit ? 'Out of limit' : undefined}
            onPress={() => onSelect(value)}
            className={cn(style.className, 'min-h-32 flex-1 items-center justify-center gap-1')}
          >
            <Icon name={icon} size={34} color={style.color} />
            <Text variant="prompt" color={style.color}>
              {label}
            </Text>
            {style.isOutOfLimit && <OutOfLimitLabel />}
          </Pressable>
        );
      })}
    </View>
  );
}

export function ChoiceOptions({ target, onSelect }: AnswerOptionsProps): ReactNode {
  const { task } = target;
  const selectedValue = useAppSelector((state) => selectEntryText(state, target));
  const choices = task.choices ?? [];

  if (
    choices.length > MAX_INLINE_CHOICE_COUNT ||
    choices.some((choice) => choice.length > MAX_INLINE_CHOICE_LENGTH)
  ) {
    return (
      <Select
        label="Answer"
        options={choices.map((choice) => ({ value: choice, label: choice }))}
        value={selectedValue || null}
        error={task.abnormal_values.includes(selectedValue) ? 'Out of limit' : undefined}
        onChange={onSelect}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label="Answer" className="gap-2">
      {choices.map((choice) => {
        const style = getOptionStyle(task, choice, selectedValue);
        const isSelected = choice === selectedValue;
        return (
          <Pressable
            key={choice}
            role="radio"
            aria-label={choice}
            aria-checked={isSelected}
            accessibilityHint={style.isOutOfLimit ? 'Out of limit' : undefined}
            onPress={() => onSelect(choice)}
            className={cn(style.className, 'min-h-14 flex-row items-center gap-3 px-3.5 py-1')}
          >
            <Icon
              name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
              color={isSelected ? style.color : 'muted-foreground'}
            />
            <Text variant="heading" color={style.color} className="flex-1">
              {choice}
            </Text>
            {style.isOutOfLimit && <OutOfLimitLabel />}
          </Pressable>
        );
      })}
    </View>
  );
}

function OutOfLimitLabel(): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="alert-outline" size={16} color="danger" />
      <Text variant="label" color="danger" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        Out of limit
      </Text>
    </View>
  );
}

interface OptionStyle {
  isOutOfLimit: boolean;
  color: 'foreground' | 'primary' | 'danger';
  className: string;
}

/** An abnormal answer looks like any other until it is selected, so that it is not discouraged. */
function getOptionStyle(task: Task, value: string, selectedValue: string): OptionStyle {
  const baseClassName = 'rounded-2xl border-2 active:opacity-70';
  if (value !== selectedValue) {
    const className = cn(baseClassName, 'border-card bg-card');
    return { isOutOfLimit: false, color: 'foreground', className };
  }
  const isOutOfLimit = task.abnormal_values.includes(value);
  const color = isOutOfLimit ? 'danger' : 'primary';
  const borderClassName = isOutOfLimit ? 'border-danger' : 'border-primary';
  const className = cn(baseClassName, borderClassName, TONE_STYLES[color].softClassName);
  return { isOutOfLimit, color, className };
}
