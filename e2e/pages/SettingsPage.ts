import { expect, type Locator, type Page } from '@playwright/test';

import { PushSystem } from './PushSystem';

export class SettingsPage {
  readonly tab: Locator;
  readonly masterSwitch: Locator;
  readonly blockedBanner: Locator;
  readonly nothingStoredStatus: Locator;

  constructor(private readonly page: Page) {
    this.tab = page.getByRole('tab', { name: 'Settings' });
    this.masterSwitch = page.getByRole('switch', { name: 'Push alerts' });
    this.blockedBanner = page.getByRole('alert').filter({ hasText: 'Notifications are blocked' });
    this.nothingStoredStatus = page.getByText('Off. Nothing is stored on the server.');
  }

  /** Turns alerts on for the first time, and returns the push token that the app registered. */
  async enableAlerts(): Promise<string> {
    const registration = this.page.waitForRequest(
      (request) => request.method() === 'POST' && request.url().endsWith('/v1/device'),
    );
    await this.masterSwitch.tap();
    await new PushSystem(this.page).answerPrompt('Allow');
    const authorization = await (await registration).headerValue('authorization');
    await expect(this.page.getByText('Arrive even when the app is closed')).toBeVisible();
    return authorization!.replace('Bearer ', '');
  }
}
