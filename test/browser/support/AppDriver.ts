import {expect, type Locator, type Page} from '@playwright/test';

import {
  APP_STORAGE_PREFIX,
  DEVICE_STATE_KEY,
  type DeviceState,
} from '../../../dev/preview/deviceState';
import {en} from '../../../src/i18n/en';
import {ko} from '../../../src/i18n/ko';

/** Operates the app and the simulated device. */
export class AppDriver {
  /** The app's text in the page's language. */
  readonly labels: typeof en;
  readonly resultRows: Locator;

  constructor(
    readonly page: Page,
    locale = 'en-US',
  ) {
    this.labels = locale.startsWith('ko') ? ko : en;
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

  /** A cell's accessible name has the form "CCTV, 하늘빛유치원: 8, best". */
  getComparisonCell(name: string | RegExp): Locator {
    return this.page.getByRole('group', {name, exact: true});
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
    await this.getButton(this.labels.location.useMyLocation).click();
  }

  /** On Address entry, types `query` and picks the first suggestion that contains it. */
  async pickAddress(query: string): Promise<void> {
    await this.page.getByRole('textbox').fill(query);
    await this.page.getByRole('button', {name: query}).first().click();
  }

  async openFilters(): Promise<Locator> {
    const name = this.labels.filters.title;
    await this.getButton(new RegExp(`^${name}`))
      .first()
      .click();
    const sheet = this.page.getByRole('dialog', {name});
    // A click on a control that is still off screen would scroll the sheet's container.
    await expect(sheet).toBeInViewport({ratio: 0.99});
    return sheet;
  }

  async applyFilters(): Promise<void> {
    const sheet = this.page.getByRole('dialog', {name: this.labels.filters.title});
    await sheet.getByRole('button').last().click();
    await sheet.waitFor({state: 'hidden'});
  }

  async goBack(): Promise<void> {
    await this.getButton(this.labels.common.back).click();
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

  /** Adds two or three results to an empty tray and ends on Compare. */
  async compareResults(firstName: string, secondName: string, thirdName?: string): Promise<void> {
    await this.addToCompare(firstName);
    await this.addToCompare(secondName);
    if (thirdName === undefined) return;
    await this.openTab(this.labels.common.tabs.search);
    await this.addToCompare(thirdName);
    await this.openTab(this.labels.common.tabs.compare);
  }
}
