import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createStateStorage } from '../../../app/src/store/persistence/createStateStorage';
import type { PersistedState } from '../../../app/src/store/rootReducer';
import { createOnboardedState } from '../../../dev/sampleData/createSampleState';
import { storeState } from '../../../dev/sampleData/storeState';
import { MemoryKeyValueStore } from '../../support/MemoryKeyValueStore';

const LAUNCH_TIMEOUT_MS = 120_000;

/** Drives the browser preview as a user would. */
export class AppDriver {
  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
    /** The server that the app talks to. Change it before `launch` to use another one. */
    public serverUrl: string,
  ) {}

  /** Launches the app as after a fresh install. */
  async launchFresh(): Promise<void> {
    await this.page.goto(`/?server=${encodeURIComponent(this.serverUrl)}`, { timeout: LAUNCH_TIMEOUT_MS });
    await this.waitForFirstScreen();
  }

  /** Launches the app on the onboarded state plus `state`. `otherKeys` are for stand-ins that store data. */
  async launch(state: Partial<PersistedState> = {}, otherKeys: Record<string, string> = {}): Promise<void> {
    const keyValueStore = new MemoryKeyValueStore();
    await storeState(keyValueStore, { ...createOnboardedState(), ...state });
    await this.page.addInitScript(
      (entries) => {
        if (sessionStorage.getItem('isSeeded')) return;
        sessionStorage.setItem('isSeeded', 'true');
        for (const [key, value] of entries) localStorage.setItem(key, value);
      },
      [...keyValueStore.values, ...Object.entries(otherKeys)],
    );
    await this.launchFresh();
  }

  async restart(): Promise<void> {
    await this.page.reload({ timeout: LAUNCH_TIMEOUT_MS });
    await this.waitForFirstScreen();
  }

  /** Changes what the app is told about the network, and cuts it off from the server. The preview still loads. */
  async setOnline(isOnline: boolean): Promise<void> {
    const serverPattern = `${this.serverUrl}/**`;
    if (isOnline) await this.page.unroute(serverPattern);
    else await this.page.route(serverPattern, (route) => route.abort('internetdisconnected'));
    const reportConnectivity = (onLine: boolean) => {
      Object.defineProperty(navigator, 'onLine', { value: onLine, configurable: true });
      window.dispatchEvent(new Event(onLine ? 'online' : 'offline'));
    };
    await this.page.addInitScript(reportConnectivity, isOnline);
    await this.page.evaluate(reportConnectivity, isOnline);
  }

  async readStoredState(): Promise<PersistedState | undefined> {
    const keyValueStore = new MemoryKeyValueStore();
    await keyValueStore.multiSet(await this.page.evaluate(() => Object.entries<string>(localStorage)));
    return (await createStateStorage(keyValueStore).readState()) as PersistedState | undefined;
  }

  /** Finds visible text. Screens below the top of the stack stay in the document. */
  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name });
  }

  getField(label: string) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  /** Presses the button with exactly this name, or else one whose name contains it. */
  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).first().waitFor();
    const exactMatches = this.page.getByRole('button', { name, exact: true });
    const matches = (await exactMatches.count()) > 0 ? exactMatches : this.getButton(name);
    // A sheet comes last in the document and covers the screen's own buttons.
    await matches.last().click();
  }

  async selectOption(name: string | RegExp): Promise<void> {
    await this.page.getByRole('radio', { name }).first().click();
  }

  async openTab(name: 'Home' | 'Transactions' | 'Reports' | 'Ask'): Promise<void> {
    await this.page.getByRole('tab', { name: this.t(`common.tabs.${name}`) }).click();
  }

  async openAddAction(action: 'scan' | 'import' | 'manual'): Promise<void> {
    await this.pressButton(this.t('common.add.title'));
    await this.pressButton(this.t(`common.add.${action}Hint`));
  }

  /** Presses the button that opens a file picker, and picks `files`. */
  async pickFiles(buttonName: string, files: Parameters<Page['setInputFiles']>[1]): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    await (await fileChooser).setFiles(files);
  }

  private async waitForFirstScreen(): Promise<void> {
    await expect(this.page.getByRole('button').first()).toBeVisible({ timeout: LAUNCH_TIMEOUT_MS });
  }
}
