import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import type { BrowserPhone, Display } from './BrowserPhone';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Rules that report on react-native-web's markup and have no counterpart on a phone. */
const BROWSER_ONLY_RULES = [
  // A ScrollView becomes a div without tabindex. VoiceOver and TalkBack scroll it themselves.
  'scrollable-region-focusable',
];

const EXEMPT_VIOLATIONS = [
  // A phone announces the selected state of a button. Only ARIA forbids it.
  /^aria-allowed-attr: <button .* attribute is not allowed: aria-selected="\w+"$/,
  // WCAG 2.5.8 exempts overlapping map pins, because their position is essential.
  /^target-size: <button [^>]*data-testid="map-marker"/,
];

export const SMALL_DISPLAY: Display = {
  viewport: { width: 320, height: 568 },
  colorScheme: 'light',
  fontScale: 1,
};

async function listAxeViolations(builder: AxeBuilder): Promise<string[]> {
  // Legacy mode runs in the page itself. The default mode opens a second page for iframes.
  const { violations } = await builder.setLegacyMode().analyze();
  return violations
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) =>
        `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')} ${failureSummary}`.replace(
          /\s+/g,
          ' ',
        ),
      ),
    )
    .filter((violation) => !EXEMPT_VIOLATIONS.some((pattern) => pattern.test(violation)));
}

/** Checks WCAG A and AA in light and dark, touch targets, and text at 100% and 200%. */
export async function listScreenViolations(phone: BrowserPhone): Promise<string[]> {
  const { page } = phone;
  const createBuilder = (): AxeBuilder =>
    new AxeBuilder({ page }).options({ resultTypes: ['violations'] });

  await phone.setDisplay(SMALL_DISPLAY);
  const lightViolations = [
    ...(await listAxeViolations(
      createBuilder().withTags(WCAG_TAGS).disableRules(BROWSER_ONLY_RULES),
    )),
    ...(await page.evaluate<string[]>('pageInspector.listSmallTouchTargets()')),
    ...(await page.evaluate<string[]>('pageInspector.listClippedText()')),
  ];

  await phone.setDisplay({ ...SMALL_DISPLAY, colorScheme: 'dark' });
  const darkViolations = await listAxeViolations(createBuilder().withRules('color-contrast'));

  await phone.setDisplay({ ...SMALL_DISPLAY, colorScheme: 'dark', fontScale: 2 });
  const largeTextViolations = await page.evaluate<string[]>('pageInspector.listClippedText()');

  return [
    ...lightViolations,
    ...darkViolations.map((violation) => `dark mode, ${violation}`),
    ...largeTextViolations.map((violation) => `200% text, ${violation}`),
  ];
}

/** Checks a page of Office: WCAG A and AA in light and dark, and that it fits the window's width. */
export async function listPageViolations(page: Page): Promise<string[]> {
  await page.emulateMedia({ colorScheme: 'dark' });
  const darkViolations = await listAxeViolations(
    new AxeBuilder({ page }).withRules('color-contrast'),
  );
  await page.emulateMedia({ colorScheme: 'light' });
  const overflowWidth = await page.evaluate<number>(
    'document.documentElement.scrollWidth - innerWidth',
  );
  return [
    ...(await listAxeViolations(new AxeBuilder({ page }).withTags(WCAG_TAGS))),
    ...darkViolations.map((violation) => `dark mode, ${violation}`),
    ...(overflowWidth > 0 ? [`The page is ${overflowWidth} px wider than the window`] : []),
  ];
}
