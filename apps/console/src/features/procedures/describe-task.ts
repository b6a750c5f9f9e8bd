import { formatLimits, INPUT_TYPE_LABELS, joinDetails, type InputType } from '@gaugewalk/domain';
import { convertToPublishedTask } from '@gaugewalk/domain/console/procedure-conversion';
import { describeAnswers } from '@gaugewalk/domain/console/procedure-descriptions';
import type { DraftTask } from '@gaugewalk/domain/console/procedure-draft';
import { normalizeTask } from '@gaugewalk/domain/console/procedure-normalization';
import {
  mdiBarcodeScan,
  mdiFormatListBulleted,
  mdiGauge,
  mdiText,
  mdiToggleSwitchOutline,
} from '@mdi/js';

export const INPUT_TYPE_ICONS: Record<InputType, string> = {
  number: mdiGauge,
  text: mdiText,
  choice: mdiFormatListBulleted,
  boolean: mdiToggleSwitchOutline,
  scan: mdiBarcodeScan,
};

/** Returns `Number · 10–50 psi · optional`. `condition` is the result of `describeCondition`. */
export function describeTask(typedTask: DraftTask, condition: string): string {
  const task = normalizeTask(typedTask);
  const { min, max, unit } = convertToPublishedTask(task);
  const areLimitsValid = !Number.isNaN(min) && !Number.isNaN(max);
  const abnormalAnswers = describeAnswers(task, task.abnormal_values);
  return joinDetails(
    INPUT_TYPE_LABELS[task.input_type],
    (areLimitsValid && formatLimits({ min, max, unit })) || (unit && `in ${unit}`),
    task.choices.join(' / '),
    abnormalAnswers && `abnormal: ${abnormalAnswers}`,
    !task.required && 'optional',
    condition && `shown when ${condition}`,
  );
}
