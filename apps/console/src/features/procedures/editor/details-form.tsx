import { SHORT_WEEKDAY_NAMES } from '@gaugewalk/domain';
import {
  DEFAULT_SCHEDULE,
  MAX_LIST_LENGTH,
  type DraftSchedule,
  type ProcedureDraft,
} from '@gaugewalk/domain/console/procedure-draft';
import { mdiClose, mdiPlus } from '@mdi/js';
import { useState, type ReactNode } from 'react';

import { Button, IconButton } from '../../../components/button';
import { Card } from '../../../components/card';
import { CheckboxField, TextField } from '../../../components/fields';
import { useSession } from '../../../session/session-context';
import { DraftTextArea, DraftTextField, FieldGroup, ToggleGroup } from './draft-fields';
import type { FieldErrors } from './selection';

const WEEKDAY_OPTIONS = SHORT_WEEKDAY_NAMES.map((name, index) => ({
  value: index + 1,
  label: name,
}));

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

interface ScheduleFieldsProps {
  schedule: DraftSchedule;
  errors: FieldErrors;
  onChange: (changes: Partial<DraftSchedule>) => void;
}

function ScheduleFields({ schedule, errors, onChange }: ScheduleFieldsProps): ReactNode {
  const { site } = useSession();
  const { times } = schedule;

  return (
    <>
      <FieldGroup
        label="Times"
        hint={`In the site’s time zone, ${site.time_zone.replaceAll('_', ' ')}.`}
        error={errors.times}
      >
        <div className="flex flex-wrap items-center gap-x-3 gap-y-2">
          {times.map((time, index) => (
            <div key={index} className="flex">
              <TextField
                type="time"
                label={`Time ${index + 1}`}
                hideLabel
                value={time}
                onChange={(event) => onChange({ times: times.with(index, event.target.value) })}
              />
              <IconButton
                icon={mdiClose}
                label={`Remove time ${index + 1}`}
                onClick={() => onChange({ times: times.toSpliced(index, 1) })}
              />
            </div>
          ))}
          {times.length < MAX_LIST_LENGTH && (
            <Button
              variant="ghost"
              icon={mdiPlus}
              onClick={() => onChange({ times: [...times, ''] })}
            >
              Add time
            </Button>
          )}
        </div>
      </FieldGroup>
      <ToggleGroup
        label="Days"
        options={WEEKDAY_OPTIONS}
        values={schedule.weekdays}
        error={errors.weekdays}
        onChange={(weekdays) => onChange({ weekdays })}
      />
      <div className="grid gap-4 sm:grid-cols-2">
        <DraftTextField
          label="Minutes before"
          hint="How early a run counts for a time."
          inputMode="numeric"
          value={schedule.minutes_before}
          error={errors.minutes_before}
          onChange={(minutes_before) => onChange({ minutes_before })}
        />
        <DraftTextField
          label="Minutes after"
          hint="How late a run still counts."
          inputMode="numeric"
          value={schedule.minutes_after}
          error={errors.minutes_after}
          onChange={(minutes_after) => onChange({ minutes_after })}
        />
      </div>
    </>
  );
}
