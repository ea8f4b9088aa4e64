import { test as baseTest, expect } from '@playwright/test';
import { Phone } from './Phone';
import { TestBackend } from './TestBackend';

export { expect };

export const test = baseTest.extend({
  /** False starts from the empty studio of `create-studio`. */
  isDemoStudio: [false, { option: true }],

  backend: async ({ isDemoStudio }, provide) => {
    const backend = new TestBackend();
    await backend.start({ isDemoStudio });
    await provide(backend);
    await backend.stop();
  },

  /** Opens a new installation of the app, signed in when `account` is given. An uncaught or logged error fails the test. */
  openPhone: async ({ browser, backend }, provide) => {
    const browserContexts = [];
    const pageErrors = [];

    await provide(async (account, contextOptions) => {
      const origin = process.env.PREVIEW_URL;
      const localStorage = account
        ? [{ name: 'fakeKeychainToken', value: account.token }]
        : [];
      const browserContext = await browser.newContext({
        ...contextOptions,
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
      });
      browserContexts.push(browserContext);
      const page = await browserContext.newPage();
      page.on('pageerror', error => pageErrors.push(error.stack));
      page.on('console', message => {
        if (
          message.type() === 'error' &&
          !message.text().startsWith('Failed to load resource')
        ) {
          pageErrors.push(message.text());
        }
      });
      await page.goto(`${origin}/app.html?apiPort=${backend.api.port}`);
      return new Phone(page);
    });

    await Promise.all(
      browserContexts.map(browserContext => browserContext.close()),
    );
    expect(pageErrors).toEqual([]);
  },
});
