import type { VisibilityCondition } from '@gaugewalk/domain';
import { describeAnswer } from '@gaugewalk/domain/console/procedure-descriptions';
import type { DraftTask } from '@gaugewalk/domain/console/procedure-draft';
import {
  canBeOutOfLimit,
  getAnswerValues,
} from '@gaugewalk/domain/console/procedure-normalization';
import type { ReactNode } from 'react';

import { SelectField } from '../../../components/fields';
import type { SelectOption } from '../../../components/select-options';
import { ToggleGroup } from './draft-fields';

interface ConditionFieldsProps {
  task: DraftTask;
  tasks: readonly DraftTask[];
  error: string | undefined;
  onChange: (condition: VisibilityCondition | null) => void;
}

interface ConditionOption extends SelectOption {
  condition: VisibilityCondition | null;
}

/** The values are the choices as typed, so that `editChoice` can follow them. */
export function getAnswerOptions(task: DraftTask): SelectOption[] {
  const values = task.input_type === 'choice' ? task.choices : getAnswerValues(task);
  return values
    .filter((value) => value.trim() !== '')
    .map((value) => ({ value, label: describeAnswer(task, value) }));
}

export function ConditionFields({ task, tasks, error, onChange }: ConditionFieldsProps): ReactNode {
  const condition = task.visibility_condition;
  const options = [
    createOption('Always', null),
    ...tasks.slice(0, tasks.indexOf(task)).flatMap(getConditionOptions),
  ];
  const selectedValue = getOptionValue(condition);
  const isSelectable = options.some((option) => option.value === selectedValue);
  const source = tasks.find(({ id }) => id === condition?.task_id);
  const hasAnswerField = isSelectable && condition?.type === 'answer' && source !== undefined;

  return (
    <div className="grid gap-4 xl:grid-cols-2">
      <SelectField
        label="Show this task"
        hint={
          options.length === 1 &&
          'It can depend on an earlier yes/no, pick-list or reading with limits.'
        }
        value={selectedValue}
        options={isSelectable ? options : [...options, createOption('Choose again', condition)]}
        error={hasAnswerField ? undefined : error}
        onChange={({ target }) =>
          onChange(options.find((option) => option.value === target.value)?.condition ?? null)
        }
      />
      {hasAnswerField && (
        <AnswerField condition={condition} source={source} error={error} onChange={onChange} />
      )}
    </div>
  );
}

interface AnswerFieldProps extends Pick<ConditionFieldsProps, 'error' | 'onChange'> {
  condition: Extract<VisibilityCondition, { type: 'answer' }>;
  source: DraftTask;
}

function AnswerField({ condition, source, error, onChange }: AnswerFieldProps): ReactNode {
  const options = getAnswerOptions(source);
  const isAnswer = (value: string): boolean => options.some((option) => option.value === value);
  return (
    <ToggleGroup
      label="When the answer is"
      options={options}
      values={condition.values}
      error={error}
      onChange={(values) => onChange({ ...condition, values: values.filter(isAnswer) })}
    />
  );
}

function getConditionOptions(source: DraftTask): ConditionOption[] {
  const { id: task_id, prompt } = source;
  const options: ConditionOption[] = [];
  if (getAnswerValues(source).length > 0) {
    options.push(createOption(`Depending on “${prompt}”`, { type: 'answer', task_id, values: [] }));
  }
  if (canBeOutOfLimit(source)) {
    options.push(
      createOption(`When “${prompt}” is out of limit`, { type: 'out_of_limit', task_id }),
    );
  }
  return options;
}

function createOption(label: string, condition: VisibilityCondition | null): ConditionOption {
  return { value: getOptionValue(condition), label, condition };
}

function getOptionValue(condition: VisibilityCondition | null): string {
  return condition === null ? '' : `${condition.type} ${condition.task_id}`;
}
