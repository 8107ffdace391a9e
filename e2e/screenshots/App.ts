import { expect, type Locator, type Page } from '@playwright/test';

import type { en } from '../../src/i18n/locales/en';
import type { Translation } from '../../src/i18n/types';
import { PushSystem } from '../pages/PushSystem';
import type { Touchscreen } from '../support/Touchscreen';
import type { Network } from './Network';

type Role = Parameters<Page['getByRole']>[0];

/** Drives the app in either language: locators take their names from `messages`. */
export class App {
  readonly sheet: Locator;

  constructor(
    readonly page: Page,
    readonly network: Network,
    readonly touchscreen: Touchscreen,
    readonly messages: Translation<typeof en>,
    readonly open: (path: string) => Promise<void>,
  ) {
    this.sheet = page.getByRole('dialog');
  }

  /** Matches the start of the accessible name; a `{{placeholder}}` in `message` matches any text. */
  getControl(role: Role, message: string, parent: Locator | Page = this.page): Locator {
    const name = new RegExp(`^${createMessagePattern(message)}`);
    return parent.getByRole(role, { name }).first();
  }

  getText(message: string): Locator {
    const pattern = new RegExp(`^${createMessagePattern(message)}$`);
    return this.page.getByText(pattern).filter({ visible: true }).first();
  }

  /** Sets the state with which a persisted store starts on each later page load. */
  async seedStore(name: string, state: object): Promise<void> {
    await this.page.addInitScript(
      ({ key, entry }) => window === top && localStorage.setItem(key, entry),
      { key: `tidemark.store.${name}`, entry: JSON.stringify({ version: 1, state }) },
    );
  }

  async tapControl(role: Role, message: string, parent?: Locator): Promise<void> {
    await this.getControl(role, message, parent).tap();
  }

  async waitForText(message: string): Promise<void> {
    await this.getText(message).waitFor();
  }

  async waitForTestId(testId: string | RegExp): Promise<void> {
    await this.page.getByTestId(testId).first().waitFor();
  }

  async waitForSkeleton(): Promise<void> {
    await this.getControl('progressbar', this.messages.common.loading).waitFor();
  }

  async waitUntilLoaded(): Promise<void> {
    const { loading, status } = this.messages.common;
    await expect(this.getControl('progressbar', loading)).toBeHidden();
    await expect(this.getControl('status', status.connecting)).toBeHidden();
  }

  async openSheet(role: Role, message: string): Promise<void> {
    await this.tapControl(role, message);
    await this.waitForSheet();
  }

  async waitForSheet(): Promise<void> {
    const closeButton = this.getControl('button', this.messages.common.actions.close, this.sheet);
    await expect(closeButton).toBeInViewport();
  }

  async requestAlerts(answer: 'Allow' | 'Deny'): Promise<void> {
    await this.open('/settings');
    await this.tapControl('switch', this.messages.settings.push.title);
    await new PushSystem(this.page).answerPrompt(answer);
  }

  async enableAlerts(): Promise<void> {
    await this.requestAlerts('Allow');
    await this.waitForText(this.messages.settings.push.on);
  }
}

function createMessagePattern(message: string): string {
  return message
    .split(/\{\{\w+\}\}/)
    .map((part) => part.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&'))
    .join('.+');
}
