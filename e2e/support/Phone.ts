import { expect } from '@playwright/test';

/** Drives the app in one browser page. Locators match only the screen in front. */
export class Phone {
  constructor(page) {
    this.page = page;
    this.pendingRequests = new Set();
    page.on('request', request => this.pendingRequests.add(request));
    page.on('requestfinished', request => this.pendingRequests.delete(request));
    page.on('requestfailed', request => this.pendingRequests.delete(request));
  }

  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: typeof name === 'string' });
  }

  getText(text) {
    return this.page
      .getByText(text, { exact: typeof text === 'string' })
      .and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  expectText(text) {
    return expect(this.getText(text).first()).toBeVisible();
  }

  /** Waits until a screen shows with no skeleton and no request in progress. */
  async waitUntilLoaded() {
    await expect(
      this.getByRole('button').or(this.getByRole('tab')).first(),
    ).toBeVisible();
    await expect.poll(() => this.pendingRequests.size).toBe(0);
    await expect(this.getByRole('progressbar', 'Loading')).toHaveCount(0);
  }

  pressButton(name) {
    return this.getByRole('button', name).click();
  }

  selectOption(name) {
    return this.getByRole('radio', name).click();
  }

  selectTab(name) {
    return this.getByRole('tab', name).click();
  }

  fillField(label, text) {
    return this.getByRole('textbox', label)
      .or(this.getByRole('searchbox', label))
      .fill(text);
  }

  async pickDate(fieldName, date) {
    await this.pressButton(fieldName);
    await this.fillField('Date picker', date);
  }

  /** Goes from Home to the time step. */
  async openTimeStep(serviceName) {
    await this.pressButton('Book');
    await this.pressButton('Continue');
    await this.chooseService(serviceName);
  }

  async chooseService(serviceName) {
    await this.selectOption(new RegExp(`^${serviceName}`));
    await this.pressButton('Continue');
  }

  async confirmBooking() {
    await this.pressButton('Confirm');
    await this.pressButton('Done');
  }

  /** Evaluates `readValue(deviceAdapters)` in the page. */
  async readDevices(readValue) {
    return this.page.evaluate(
      readValue,
      await this.page.evaluateHandle('deviceAdapters'),
    );
  }

  /** Returns to the foreground until a notification with `title` is shown, then taps it. */
  async tapNotification(title) {
    let notification;
    await expect(async () => {
      await this.returnToForeground();
      const shownNotifications = await this.readDevices(({ notifications }) =>
        notifications.listShown(),
      );
      notification = shownNotifications.find(shown => shown.title === title);
      expect(notification).toBeDefined();
    }).toPass();
    await this.page.evaluate(
      target => globalThis.deviceAdapters.notifications.tapNotification(target),
      notification.target,
    );
  }

  /** Restarts the app with timers that `page.clock.fastForward` advances. */
  async restartWithFakeTimers() {
    await this.waitUntilLoaded();
    await this.page.clock.install();
    await this.page.reload();
    await this.waitUntilLoaded();
  }

  /** Sends the event on which the app refetches, as when a phone returns to the foreground. */
  returnToForeground() {
    return this.page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true })),
    );
  }
}
