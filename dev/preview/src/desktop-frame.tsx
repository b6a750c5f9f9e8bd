import { type ReactNode, useSyncExternalStore } from 'react';

import accounts from '../../accounts.json';
import {
  getDeviceSetting,
  setDeviceSetting,
  type SimulatedDevice,
  subscribeToDeviceSettings,
} from './simulated-device';

interface DeviceSettingProps<Name extends keyof SimulatedDevice> {
  name: Name;
  label: string;
  optionLabels: Record<SimulatedDevice[Name], string>;
}

function DeviceSetting<Name extends keyof SimulatedDevice>({
  name,
  label,
  optionLabels,
}: DeviceSettingProps<Name>): ReactNode {
  const value = useSyncExternalStore(subscribeToDeviceSettings, () => getDeviceSetting(name));
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={(event) => setDeviceSetting(name, event.target.value as SimulatedDevice[Name])}
      >
        {Object.entries<string>(optionLabels).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

function DemoLogin({ serverUrl }: { serverUrl: string }): ReactNode {
  return (
    <dl>
      <dt>Server address</dt>
      <dd>{serverUrl}</dd>
      <dt>Email</dt>
      <dd>{accounts[0]?.email}</dd>
      <dt>Password</dt>
      <dd>{accounts[0]?.password}</dd>
    </dl>
  );
}

const PROMPT_ANSWER_LABELS = { granted: 'Allowed', denied: 'Denied', blocked: 'Denied for good' };

/** An iframe gives the app a phone-sized window, so that its dialogs and measurements fit too. */
export function DesktopFrame(): ReactNode {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  return (
    <main className="desktop-frame">
      <iframe title="Gaugewalk" src={location.href} />
      <section>
        <h1>Gaugewalk preview</h1>
        <p>The phone app with a simulated camera. Your keyboard acts as the handheld scanner.</p>
        {serverUrl && <DemoLogin serverUrl={serverUrl} />}
        <DeviceSetting
          name="network"
          label="Network"
          optionLabels={{ connected: 'Connected', 'airplane-mode': 'Airplane mode' }}
        />
        <DeviceSetting
          name="cameraPermission"
          label="Camera permission"
          optionLabels={{ ...PROMPT_ANSWER_LABELS, undetermined: 'Not asked yet' }}
        />
        <DeviceSetting
          name="cameraPromptAnswer"
          label="Answer to the permission prompt"
          optionLabels={PROMPT_ANSWER_LABELS}
        />
        <DeviceSetting
          name="cameraFault"
          label="Camera"
          optionLabels={{
            none: 'Works',
            start: 'Fails to start',
            slow_start: 'Stays at starting',
            capture: 'Fails to take photos',
          }}
        />
        <DeviceSetting
          name="screenReader"
          label="Screen reader"
          optionLabels={{ off: 'Off', on: 'On' }}
        />
      </section>
    </main>
  );
}
