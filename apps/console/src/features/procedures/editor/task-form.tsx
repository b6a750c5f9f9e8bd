import { INPUT_TYPE_LABELS } from '@gaugewalk/domain';
import type { DraftTask } from '@gaugewalk/domain/console/procedure-draft';
import { editChoice } from '@gaugewalk/domain/console/procedure-edits';
import type { ReactNode } from 'react';

import { CheckboxField } from '../../../components/fields';
import { SegmentedControl } from '../../../components/segmented-control';
import { buildOptions } from '../../../components/select-options';
import { ChoiceFields } from './choice-fields';
import { ConditionFields, getAnswerOptions } from './condition-fields';
import { DraftTextArea, DraftTextField, FieldGroup, ToggleGroup } from './draft-fields';
import { updateItem, type EditList } from './list-edits';
import type { FieldErrors } from './selection';

const INPUT_TYPE_OPTIONS = buildOptions(INPUT_TYPE_LABELS);

interface TaskFormProps {
  task: DraftTask;
  /** All the tasks of the node. */
  tasks: readonly DraftTask[];
  errors: FieldErrors;
  editTasks: EditList<DraftTask>;
}

export function TaskForm({ task, tasks, errors, editTasks }: TaskFormProps): ReactNode {
  const answerOptions = getAnswerOptions(task);

  function updateTask(changes: Partial<DraftTask>): void {
    editTasks((current) => updateItem(current, task.id, (item) => ({ ...item, ...changes })));
  }

  function changeInputType(input_type: DraftTask['input_type']): void {
    const needsChoices = input_type === 'choice' && task.choices.length === 0;
    updateTask({ input_type, choices: needsChoices ? ['', ''] : task.choices });
  }

  return (
    <div className="flex flex-col gap-4 px-4 pt-4 pb-5 xl:pl-15">
      <DraftTextField
        label="Prompt"
        placeholder="What the operator reads or checks"
        autoFocus={task.prompt === ''}
        value={task.prompt}
        error={errors.prompt}
        onChange={(prompt) => updateTask({ prompt })}
      />
      <div className="flex flex-wrap items-end gap-x-6 gap-y-2">
        <FieldGroup label="Answer">
          <SegmentedControl
            label="Answer type"
            value={task.input_type}
            options={INPUT_TYPE_OPTIONS}
            onChange={changeInputType}
          />
        </FieldGroup>
        <CheckboxField
          label="Required"
          className="pb-1"
          checked={task.required}
          onChange={(event) => updateTask({ required: event.target.checked })}
        />
      </div>
      {task.input_type === 'number' && (
        <div className="grid gap-4 sm:grid-cols-3">
          <DraftTextField
            label="Unit"
            value={task.unit}
            error={errors.unit}
            onChange={(unit) => updateTask({ unit })}
          />
          <DraftTextField
            label="Minimum"
            placeholder="None"
            value={task.min}
            error={errors.min}
            onChange={(min) => updateTask({ min })}
          />
          <DraftTextField
            label="Maximum"
            placeholder="None"
            value={task.max}
            error={errors.max}
            onChange={(max) => updateTask({ max })}
          />
        </div>
      )}
      {task.input_type === 'choice' && (
        <ChoiceFields
          choices={task.choices}
          error={errors.choices}
          onAdd={() => updateTask({ choices: [...task.choices, ''] })}
          onEdit={(index, text) =>
            editTasks((current) => editChoice(current, { taskId: task.id, index, text }))
          }
        />
      )}
      {answerOptions.length > 0 && (
        <ToggleGroup
          label="Abnormal answers"
          hint="These count as out of limit and need a note."
          options={answerOptions}
          values={task.abnormal_values}
          error={errors.abnormal_values}
          onChange={(abnormal_values) => updateTask({ abnormal_values })}
        />
      )}
      {(task.input_type === 'number' || answerOptions.length > 0) && (
        <DraftTextArea
          label="Out-of-limit instructions"
          placeholder="What the operator should do"
          rows={2}
          value={task.out_of_limit_instructions}
          onChange={(out_of_limit_instructions) => updateTask({ out_of_limit_instructions })}
        />
      )}
      <ConditionFields
        task={task}
        tasks={tasks}
        error={errors.visibility_condition}
        onChange={(visibility_condition) => updateTask({ visibility_condition })}
      />
    </div>
  );
}
