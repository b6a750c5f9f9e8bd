import { SHORT_WEEKDAY_NAMES } from '@gaugewalk/domain';
import { MAX_LIST_LENGTH, type DraftSchedule } from '@gaugewalk/domain/console/procedure-draft';
import { mdiClose, mdiPlus } from '@mdi/js';
import type { ReactNode } from 'react';

import { Button, IconButton } from '../../../components/button';
import { TextField } from '../../../components/fields';
import { useSession } from '../../../session/session-context';
import { formatTimeZone } from '../../settings/format-time-zone';
import { DraftTextField, FieldGroup, ToggleGroup } from './draft-fields';
import type { FieldErrors } from './selection';

const WEEKDAY_OPTIONS = SHORT_WEEKDAY_NAMES.map((name, index) => ({
  value: index + 1,
  label: name,
}));

interface ScheduleFieldsProps {
  schedule: DraftSchedule;
  errors: FieldErrors;
  onChange: (changes: Partial<DraftSchedule>) => void;
}

export function ScheduleFields({ schedule, errors, onChange }: ScheduleFieldsProps): ReactNode {
  const { site } = useSession();
  const { times } = schedule;

  return (
    <>
      <FieldGroup
        label="Times"
        hint={`In the site’s time zone, ${formatTimeZone(site.time_zone)}.`}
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
