import type {Locator, Page} from '@playwright/test';

import {
  APP_STORAGE_PREFIX,
  DEVICE_STATE_KEY,
  type DeviceState,
} from '../../../dev/preview/deviceState';

/** Operates the app and the simulated device. The steps use the English labels. */
export class AppDriver {
  readonly resultRows: Locator;

  constructor(readonly page: Page) {
    this.resultRows = page.getByTestId('result-row').filter({visible: true});
  }

  /** Starts a fresh install. `storage` holds raw values for the app's storage keys. */
  async launch(
    device: Partial<DeviceState> = {},
    storage: Record<string, string> = {},
  ): Promise<void> {
    // localStorage can be written only from a document of its origin.
    await this.page.goto('/data-description');
    await this.setDevice(device);
    for (const [key, value] of Object.entries(storage)) await this.writeStorage(key, value);
    await this.page.goto('/app.html');
  }

  /** Keeps the storage and the device state, and loses everything in memory. */
  async relaunch(): Promise<void> {
    await this.page.reload();
  }

  async setDevice(changes: Partial<DeviceState>): Promise<void> {
    await this.page.evaluate(
      ({key, changes}) => {
        const state = {...JSON.parse(localStorage.getItem(key) ?? '{}'), ...changes};
        localStorage.setItem(key, JSON.stringify(state));
        window.dispatchEvent(new Event('storage'));
      },
      {key: DEVICE_STATE_KEY, changes},
    );
  }

  async readStorage(): Promise<Record<string, string>> {
    const entries = await this.page.evaluate(() => Object.entries<string>(localStorage));
    return Object.fromEntries(
      entries
        .filter(([key]) => key.startsWith(APP_STORAGE_PREFIX))
        .map(([key, value]) => [key.slice(APP_STORAGE_PREFIX.length), value]),
    );
  }

  async writeStorage(key: string, value: string): Promise<void> {
    await this.page.evaluate(item => localStorage.setItem(item.key, item.value), {
      key: APP_STORAGE_PREFIX + key,
      value,
    });
  }

  /** A string matches the whole accessible name. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', {name, exact: true});
  }

  /** Ignores the screens that stay mounted behind the current one. */
  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *, [inert] *)'))
      .filter({visible: true});
  }

  getResultRow(name: string): Locator {
    return this.resultRows.filter({hasText: name});
  }

  /** Returns the rows' text from top to bottom. The list recycles rows, so DOM order can differ. */
  getResultTexts(): Promise<string[]> {
    return this.resultRows.evaluateAll((rows: HTMLElement[]) =>
      rows
        .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
        .map(row => row.innerText),
    );
  }

  /** Starts a fresh install and leaves Onboarding by "Use my location". */
  async launchAndSearch(device: Partial<DeviceState> = {}): Promise<void> {
    await this.launch(device);
    await this.getButton('Use my location').click();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', {name}).click();
  }

  async openDetail(name: string): Promise<void> {
    await this.getResultRow(name).getByText(name).click();
  }

  async addToCompare(name: string): Promise<void> {
    await this.getResultRow(name)
      .getByRole('button', {name: `: ${name}`})
      .click();
  }
}
