import { useState, type ReactNode } from 'react';

import { readAppearance, saveAppearance, type Appearance } from '../../appearance';
import { Page } from '../../components/page';
import { SegmentedControl } from '../../components/segmented-control';
import { buildOptions } from '../../components/select-options';
import { useSession } from '../../session/session-context';
import { PasswordForm } from './password-form';
import { SiteForm } from './site-form';

const APPEARANCE_OPTIONS = buildOptions({ system: 'System', light: 'Light', dark: 'Dark' });

export function SettingsPage(): ReactNode {
  const { user } = useSession();
  const [appearance, setAppearance] = useState(readAppearance);

  function changeAppearance(value: Appearance): void {
    setAppearance(value);
    saveAppearance(value);
  }

  return (
    <Page title="Settings" subtitle={`Signed in as ${user.email}`}>
      <SettingsSection
        title="Site"
        description="The console, exports and round schedules all use the site’s time zone."
      >
        <SiteForm />
      </SettingsSection>
      <SettingsSection
        title="Your password"
        description="Changing it signs you out on other computers and phones."
      >
        <PasswordForm />
      </SettingsSection>
      <SettingsSection title="Appearance" description="Applies to this browser.">
        <SegmentedControl
          label="Appearance"
          value={appearance}
          options={APPEARANCE_OPTIONS}
          onChange={changeAppearance}
        />
      </SettingsSection>
    </Page>
  );
}

interface SettingsSectionProps {
  title: string;
  description: string;
  children: ReactNode;
}

function SettingsSection({ title, description, children }: SettingsSectionProps): ReactNode {
  return (
    <section className="bg-card grid gap-x-12 gap-y-4 rounded-2xl p-6 md:grid-cols-[minmax(0,18rem)_minmax(0,28rem)]">
      <div>
        <h2 className="font-display text-base font-semibold">{title}</h2>
        <p className="text-muted-foreground mt-0.5">{description}</p>
      </div>
      {children}
    </section>
  );
}
