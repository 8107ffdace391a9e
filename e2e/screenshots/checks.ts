import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { en } from '../../src/i18n/locales/en';

const INVALID_TEXT =
  /\b(NaN|undefined|null|(?<!Axie )Infinity|Invalid Date|TODO|[Ll]orem ipsum)\b|\[object |\{+\w+\}+|<\/?bold>/g;

function listKeys(messages: object, prefix = ''): string[] {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string' ? [prefix + name] : listKeys(value, `${prefix}${name}.`),
  );
}

/** i18next displays a missing key, such as `labels.unknown`, without its namespace. */
const KEY_GROUPS = new Set(
  Object.values(en)
    .flatMap((namespace) => listKeys(namespace))
    .filter((key) => key.includes('.'))
    .map((key) => key.split('.')[0]),
);
const RAW_KEY = new RegExp(`(?<![\\w.])(${[...KEY_GROUPS].join('|')})(\\.\\w+)+`, 'g');

/** Lists invalid values, raw keys and unfilled placeholders in text, inputs and labels. */
export async function findInvalidText(page: Page): Promise<string[]> {
  const text = await page.evaluate(() =>
    [
      document.body.innerText,
      ...Array.from(document.querySelectorAll('input')).map((input) => input.value),
      ...Array.from(document.querySelectorAll('[aria-label]')).map((element) => element.ariaLabel),
    ].join('\n'),
  );
  return [...(text.match(INVALID_TEXT) ?? []), ...(text.match(RAW_KEY) ?? [])];
}

/** Lists the texts and controls that cross the viewport's left or right edge. */
export function findHorizontalOverflow(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    function isInHorizontalScrollView(element: Element | null): boolean {
      if (element === null) return false;
      const { overflowX, overflowY } = getComputedStyle(element);
      const isScrollView = overflowX === 'auto' && overflowY === 'hidden';
      return isScrollView || isInHorizontalScrollView(element.parentElement);
    }

    const { clientWidth, scrollWidth } = document.documentElement;
    const overflowingTexts = Array.from(
      document.querySelectorAll('[dir=auto], button, [role=switch]'),
    )
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return left < -1 || right > clientWidth + 1;
      })
      // The chart positions its markers outside its clipped plot.
      .filter((element) => !element.closest('[aria-hidden=true], [data-testid=chart]'))
      .filter((element) => !isInHorizontalScrollView(element))
      .map((element) => element.ariaLabel ?? element.textContent ?? '')
      .filter((text) => text !== '');
    return scrollWidth > clientWidth ? ['document', ...overflowingTexts] : overflowingTexts;
  });
}

export async function findAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'], iframes: false })
    // The default mode opens a second page for each analysis, to combine cross-origin frames.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`),
  );
}
