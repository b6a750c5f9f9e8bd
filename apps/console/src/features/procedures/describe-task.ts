import { formatLimits, type InputType, joinDetails } from '@gaugewalk/domain';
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

/** Returns `10–50 psi` or `Low / Normal · abnormal: Low`; empty if any answer is normal. */
export function describeTaskLimits(typedTask: DraftTask): string {
  const task = normalizeTask(typedTask);
  const { min, max, unit } = convertToPublishedTask(task);
  const areLimitsValid = !Number.isNaN(min) && !Number.isNaN(max);
  const abnormalAnswers = describeAnswers(task, task.abnormal_values);
  return joinDetails(
    (areLimitsValid && formatLimits({ min, max, unit })) || unit,
    task.choices.join(' / '),
    abnormalAnswers && `abnormal: ${abnormalAnswers}`,
  );
}
