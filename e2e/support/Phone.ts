import { expect } from '@playwright/test';

/** Drives the app in one browser page. Locators match only the screen in front. */
export class Phone {
  constructor(page) {
    this.page = page;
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
    return this.getByRole('textbox', label).fill(text);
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

  /** Sends the event on which the app refetches, as when a phone returns to the foreground. */
  returnToForeground() {
    return this.page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true })),
    );
  }
}
