import { Banner, Card, SectionTitle, SegmentedControl } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import type { Appearance } from '../../../session/session-state';
import { useCommand, useSession, useSessionController } from '../../../shell';

const OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearanceSection(): ReactNode {
  const { appearance } = useSession();
  const sessionController = useSessionController();
  const { run, reset, error } = useCommand();

  function changeAppearance(nextAppearance: Appearance): void {
    reset();
    void run(() => sessionController.setAppearance(nextAppearance));
  }

  return (
    <>
      <SectionTitle title="Appearance" />
      <Card className="p-3">
        <SegmentedControl
          label="Appearance"
          options={OPTIONS}
          value={appearance}
          onChange={changeAppearance}
        />
        {error && <Banner tone="danger" title={error.message} />}
      </Card>
    </>
  );
}
