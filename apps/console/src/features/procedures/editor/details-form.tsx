import { DEFAULT_SCHEDULE, type ProcedureDraft } from '@gaugewalk/domain/console/procedure-draft';
import { useState, type ReactNode } from 'react';

import { Card } from '../../../components/card';
import { CheckboxField } from '../../../components/fields';
import { DraftTextArea, DraftTextField } from './draft-fields';
import { ScheduleFields } from './schedule-fields';
import type { FieldErrors } from './selection';

interface DetailsFormProps {
  content: ProcedureDraft;
  errors: FieldErrors;
  onChange: (changes: Partial<ProcedureDraft>) => void;
}

export function DetailsForm({ content, errors, onChange }: DetailsFormProps): ReactNode {
  const { schedule } = content;
  const [previousSchedule, setPreviousSchedule] = useState(DEFAULT_SCHEDULE);

  function toggleSchedule(): void {
    if (schedule) setPreviousSchedule(schedule);
    onChange({ schedule: schedule ? null : previousSchedule });
  }

  return (
    <>
      <Card title="Details" padded>
        <div className="grid gap-4 sm:grid-cols-3">
          <DraftTextField
            label="Code"
            value={content.code}
            error={errors.code}
            onChange={(code) => onChange({ code })}
          />
          <DraftTextField
            label="Title"
            className="sm:col-span-2"
            value={content.title}
            error={errors.title}
            onChange={(title) => onChange({ title })}
          />
          <DraftTextArea
            label="Description"
            hint="Operators read this before they start."
            className="sm:col-span-3"
            value={content.description}
            onChange={(description) => onChange({ description })}
          />
        </div>
      </Card>
      <Card title="Schedule" padded>
        <div className="flex flex-col gap-4">
          <CheckboxField
            label="This round is due at set times"
            hint={schedule ? undefined : 'Without a schedule it is never due or overdue.'}
            checked={schedule !== null}
            onChange={toggleSchedule}
          />
          {schedule && (
            <ScheduleFields
              schedule={schedule}
              errors={errors}
              onChange={(changes) => onChange({ schedule: { ...schedule, ...changes } })}
            />
          )}
        </div>
      </Card>
    </>
  );
}
