import { test as baseTest, expect } from '@playwright/test';
import type { TFunction } from 'i18next';

import { AppDriver } from './AppDriver';
import { captureScreen } from './captureScreen';
import { i18n } from '../../../app/src/i18n/i18n';
import { FakeServer } from '../../fakeServer/FakeServer';

/** The date in the browser. Time runs on from noon of that day. */
export const TODAY = '2026-03-19';

interface Fixtures {
  app: AppDriver;
  server: FakeServer;
  /** Translates into the language of the project's locale. */
  t: TFunction;
  /** Saves screenshots/<project>/<name>.png. */
  capture(name: string): Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  t: ({ locale }, provide) => provide(i18n.getFixedT(locale!.slice(0, 2))),

  server: async ({}, provide) => {
    const server = new FakeServer(TODAY.slice(0, 7));
    await server.start();
    await provide(server);
    await server.stop();
  },

  app: async ({ page, server, t }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    // A running Metro would otherwise reload the page when a file changes.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    await page.clock.setSystemTime(`${TODAY}T12:00:00Z`);
    await provide(new AppDriver(page, t, server.url));
    expect(pageErrors).toEqual([]);
  },

  capture: async ({ page, viewport }, provide, { project }) => {
    const isCompact = (viewport?.height ?? 0) < 700;
    const session = await page.context().newCDPSession(page);
    const insets = isCompact ? { top: 20, bottom: 0 } : { top: 54, bottom: 30 };
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    const directory = `screenshots/${project.name.replace('screenshots-', '')}`;
    await provide((name) => captureScreen(page, `${directory}/${name}.png`, project.metadata.textScale ?? 1));
  },
});

export { expect };
