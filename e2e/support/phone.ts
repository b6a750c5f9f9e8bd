import { expect, type Locator, type Page } from '@playwright/test';

import type { SimulatedDevice } from '../../dev/preview/src/simulated-device';
import { type Credentials, OPERATOR } from './accounts';

type TabName = 'Procedures' | 'Requests' | 'Logs' | 'Sync' | 'Settings';

/** Drives the phone app in the preview. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly previewUrl: string,
    private readonly serverUrl: string,
  ) {}

  /** Starts the app at `path`, as a link would. Stored data is kept. */
  async open(path = '/'): Promise<void> {
    await this.page.goto(new URL(path, this.previewUrl).href);
    await this.page.getByRole('button').first().waitFor();
  }

  /** Kills the app and launches it from its icon. Works offline too. */
  async restart(): Promise<void> {
    await this.page.goto('about:blank');
    await this.open();
  }

  /** Fills and submits the open Sign-in screen without waiting for the outcome. */
  async submitSignIn(
    { email, password }: Credentials,
    serverAddress = this.serverUrl,
  ): Promise<void> {
    await this.getField('Server address').fill(serverAddress);
    await this.getField('Email').fill(email);
    await this.getField('Password').fill(password);
    await this.tap('Sign in');
  }

  async signIn(account: Credentials = OPERATOR): Promise<void> {
    await this.submitSignIn(account);
    await expect(this.getTab('Procedures')).toBeVisible();
  }

  /** A string must match the whole name. Screens below the top one are ignored. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string | RegExp): Locator {
    return this.limitToTopScreen(this.page.getByLabel(name, { exact: true }));
  }

  getText(text: string | RegExp): Locator {
    return this.limitToTopScreen(this.page.getByText(text, { exact: true }));
  }

  getTab(name: TabName): Locator {
    return this.page.getByRole('tab', { name });
  }

  async tap(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async openTab(name: TabName): Promise<void> {
    await this.getTab(name).click();
  }

  async setDeviceSetting<Name extends keyof SimulatedDevice>(
    name: Name,
    value: SimulatedDevice[Name],
  ): Promise<void> {
    await this.page.evaluate(
      (setting) => {
        localStorage.setItem(`device.${setting.name}`, setting.value);
        window.dispatchEvent(new StorageEvent('storage'));
      },
      { name, value },
    );
  }

  async goOffline(): Promise<void> {
    await this.setDeviceSetting('network', 'airplane-mode');
  }

  async goOnline(): Promise<void> {
    await this.setDeviceSetting('network', 'connected');
  }

  /** Shows the camera one of the demo site's tags, or the unknown tag `XX-999`. */
  async scanWithCamera(tagCode: string): Promise<void> {
    await this.getField('Tag in view').selectOption({ value: tagCode });
  }

  /**
   * Inserts the whole code, as a built-in scanner does. Single keys would arrive at typing speed
   * on a slow machine.
   */
  async scanWithScanner(code: string, suffixKey: 'Enter' | 'Tab' | null = 'Enter'): Promise<void> {
    await expect(this.page.locator('input:focus, textarea:focus')).toBeAttached();
    await this.page.keyboard.insertText(code);
    if (suffixKey) await this.page.keyboard.press(suffixKey);
  }

  /** A visited tab stays rendered behind the current one, marked only by `aria-hidden`. */
  private limitToTopScreen(locator: Locator): Locator {
    return locator.and(this.page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });
  }
}
