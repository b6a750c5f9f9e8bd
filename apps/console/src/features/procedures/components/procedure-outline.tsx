import { formatCount, indexById } from '@gaugewalk/domain';
import {
  describeCondition,
  describeSchedule,
  describeScheduleWindow,
} from '@gaugewalk/domain/console/procedure-descriptions';
import type { DraftWithAssets } from '@gaugewalk/domain/console/procedure-diff';
import {
  countTasks,
  type DraftTask,
  type ProcedureDraft,
} from '@gaugewalk/domain/console/procedure-draft';
import { mdiQrcode } from '@mdi/js';
import type { ReactNode } from 'react';

import { Badge } from '../../../components/badge';
import { Card } from '../../../components/card';
import { DescriptionList } from '../../../components/description-list';
import { Icon } from '../../../components/icon';
import { describeTask, INPUT_TYPE_ICONS } from '../describe-task';

export function ProcedureSummaryCard({ content }: { content: ProcedureDraft }): ReactNode {
  const { description, schedule, nodes } = content;
  const items = [
    { label: 'Procedure', value: `${content.code} · ${content.title}` },
    ...(description ? [{ label: 'Description', value: description }] : []),
    {
      label: 'Schedule',
      value: schedule
        ? `${describeSchedule(schedule)} (${describeScheduleWindow(schedule)})`
        : 'None: operators run it when needed',
    },
    {
      label: 'Size',
      value: `${formatCount(nodes.length, 'node')}, ${formatCount(countTasks(nodes), 'task')}`,
    },
  ];
  return (
    <Card padded>
      <DescriptionList items={items} />
    </Card>
  );
}

export function NodeCards({ content, assets }: DraftWithAssets): ReactNode {
  const assetsById = indexById(assets);
  return content.nodes.map((node, index) => {
    const asset = assetsById.get(node.asset_id ?? '');
    return (
      <Card
        key={node.id}
        title={
          <>
            {index + 1}. {node.title}{' '}
            <span className="text-muted-foreground ml-1.5 font-sans font-normal">
              {asset?.name !== node.title && asset?.name}
            </span>
          </>
        }
        actions={
          <Badge icon={mdiQrcode}>
            <span className="max-w-40 truncate">{node.tag_code || asset?.tag_code}</span>
          </Badge>
        }
      >
        <ol className="divide-muted divide-y">
          {node.tasks.map((task) => (
            <TaskLine key={task.id} task={task} condition={describeCondition(task, node.tasks)} />
          ))}
        </ol>
      </Card>
    );
  });
}

function TaskLine({ task, condition }: { task: DraftTask; condition: string }): ReactNode {
  return (
    <li className="flex break-inside-avoid gap-3 px-4 py-2.5 wrap-anywhere">
      <Icon path={INPUT_TYPE_ICONS[task.input_type]} className="text-muted-foreground mt-px" />
      <div className="min-w-0 flex-1">
        <p className="font-semibold">{task.prompt}</p>
        <p>{describeTask(task, condition)}</p>
        {task.out_of_limit_instructions && (
          <p className="text-muted-foreground text-sm whitespace-pre-line">
            If out of limit: {task.out_of_limit_instructions}
          </p>
        )}
      </div>
    </li>
  );
}
