import type { Locator, Page } from '@playwright/test';

export class AlertsPage {
  readonly tab: Locator;
  readonly emptyState: Locator;
  readonly rows: Locator;

  constructor(page: Page) {
    this.tab = page.getByRole('tab', { name: 'Alerts' });
    this.emptyState = page.getByText('No alerts yet.');
    this.rows = page.getByTestId('alert-row');
  }
}
