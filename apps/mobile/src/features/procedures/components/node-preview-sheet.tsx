import {
  formatLimits,
  INPUT_TYPE_LABELS,
  joinDetails,
  type ProcedureNode,
  type Task,
} from '@gaugewalk/domain';
import { Button, ListRow, Sheet } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import { ExpandableGroup } from '../../../components/expandable-group';

function describeTask(task: Task): string {
  return joinDetails(
    INPUT_TYPE_LABELS[task.input_type],
    formatLimits(task) ?? task.unit,
    !task.required && 'optional',
    task.visibility_condition && 'depends on an earlier answer',
  );
}

interface NodePreviewSheetProps {
  node: ProcedureNode;
  /** Undefined for a retired procedure. */
  onStart?(): void;
  onClose(): void;
}

/** Shows what a node asks before a run has started. */
export function NodePreviewSheet({ node, onStart, onClose }: NodePreviewSheetProps): ReactNode {
  return (
    <Sheet
      visible
      title={node.title}
      footer={onStart && <Button icon="play" label="Start run here" onPress={onStart} />}
      onClose={onClose}
    >
      <ExpandableGroup
        title="Tasks"
        initialCount={20}
        items={node.tasks}
        renderRow={(task) => (
          <ListRow key={task.id} title={task.prompt} subtitle={describeTask(task)} />
        )}
      />
    </Sheet>
  );
}
