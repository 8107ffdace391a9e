import type { Locator, Page } from '@playwright/test';

/** The permission dialog and notification banner that the dev entry point draws for the system. */
export class PushSystem {
  readonly permissionDialog: Locator;
  readonly notification: Locator;

  constructor(page: Page) {
    this.permissionDialog = page.getByTestId('system-permission-dialog');
    this.notification = page.getByTestId('system-notification');
  }

  async answerPrompt(answer: 'Allow' | 'Deny'): Promise<void> {
    await this.permissionDialog.getByRole('button', { name: answer }).tap();
  }
}
