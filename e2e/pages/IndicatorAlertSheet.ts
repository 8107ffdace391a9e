import { expect, type Locator, type Page } from '@playwright/test';

export class IndicatorAlertSheet {
  readonly dialog: Locator;

  constructor(page: Page) {
    this.dialog = page.getByRole('dialog');
  }

  async saveLead(label: string): Promise<void> {
    await this.dialog.getByRole('checkbox', { name: label }).tap();
    await this.dialog.getByRole('button', { name: 'Save' }).tap();
    await expect(this.dialog).toBeHidden();
  }
}
