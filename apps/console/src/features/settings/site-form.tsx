import { siteInputSchema, type SiteUpdate } from '@gaugewalk/domain/console/settings';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { sendRequest } from '../../api/client';
import { pickDirtyValues } from '../../api/dirty-values';
import { Banner, ErrorBanner } from '../../components/banner';
import { Button } from '../../components/button';
import { SelectField, TextField } from '../../components/fields';
import type { SelectOption } from '../../components/select-options';
import { useToast } from '../../components/toast';
import { useSession } from '../../session/session-context';
import { formatTimeZone } from './format-time-zone';

/** The browser's list lacks UTC and aliases, and `currentTimeZone` may be one. */
function getTimeZoneOptions(currentTimeZone: string): SelectOption[] {
  const timeZones = new Set([currentTimeZone, 'UTC', ...Intl.supportedValuesOf('timeZone')]);
  return [...timeZones].sort().map((value) => ({ value, label: formatTimeZone(value) }));
}

export function SiteForm(): ReactNode {
  const { site } = useSession();
  const showToast = useToast();
  const { register, control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(siteInputSchema),
    values: { name: site.name, time_zone: site.time_zone },
    resetOptions: { keepDirtyValues: true },
  });
  const { errors, isDirty, dirtyFields } = formState;
  const timeZone = useWatch({ control, name: 'time_zone' });
  const saveMutation = useMutation({
    mutationFn: (changes: SiteUpdate) => sendRequest('PUT', '/site', changes),
    onSuccess: () => {
      showToast('Site saved');
      reset(undefined, { keepDirtyValues: false });
    },
  });

  return (
    <form
      noValidate
      onSubmit={handleSubmit((values) =>
        isDirty
          ? saveMutation.mutate(pickDirtyValues(values, dirtyFields))
          : showToast('No changes to save'),
      )}
      className="space-y-4"
    >
      <TextField
        label="Site name"
        readOnly={saveMutation.isPending}
        error={errors.name?.message}
        {...register('name')}
      />
      <SelectField
        label="Time zone"
        options={getTimeZoneOptions(site.time_zone)}
        error={errors.time_zone?.message}
        {...register('time_zone')}
      />
      {timeZone !== site.time_zone && (
        <Banner tone="warning">
          Scheduled rounds keep their clock times: a round due at 08:00 will be due at 08:00 in the
          new time zone.
        </Banner>
      )}
      <ErrorBanner error={saveMutation.error} />
      <Button
        type="submit"
        variant={isDirty ? 'primary' : 'secondary'}
        isPending={saveMutation.isPending}
      >
        Save site
      </Button>
    </form>
  );
}
