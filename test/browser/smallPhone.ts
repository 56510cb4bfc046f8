import type { Page } from '@playwright/test';

export const CUT_OUT = { top: 44, bottom: 24, left: 0, right: 0 };

/** Options for `test.use`: the least room that a screen must work in. */
export const smallPhone = (textScale: number) => ({
  viewport: { width: 320, height: 568 },
  locale: 'fr-FR',
  textScale,
  insets: CUT_OUT
});

export const DEVICES = {
  'small, 130%': smallPhone(1.3),
  'small, 200%': { ...smallPhone(2), colorScheme: 'dark' },
  ordinary: { insets: CUT_OUT }
};

/** Sets the browser's own text size and the edges that the system covers, before a page loads. */
export async function emulatePhone(page: Page, textScale: number, insets: typeof CUT_OUT) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.enable');
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: Math.round(16 * textScale) } });
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Runs in the page. Lists text that spills, overlaps or is covered, and a verdict out of sight. */
export function layoutFaults(insets: typeof CUT_OUT) {
  const faults = [];
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const scrollerOf = element =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowY)
      ? element
      : scrollerOf(element.parentElement));

  function boxOf(element) {
    // Text that is cut on purpose ends with its element. Other text ends with its last letter.
    const range = document.createRange();
    range.selectNodeContents(element);
    return (
      getComputedStyle(element).overflowX === 'visible' ? range : element
    ).getBoundingClientRect();
  }

  const texts = [...root.querySelectorAll('[dir=auto]')]
    .filter(element => element.checkVisibility({ opacityProperty: true }))
    .filter(element => /[\p{L}\d]/u.test(element.textContent))
    .map(element => ({ element, box: boxOf(element), list: scrollerOf(element) }));

  for (const [at, { element, box, list }] of texts.entries()) {
    const fault = what => faults.push(`“${element.textContent}” ${what}`);
    if (box.left < insets.left - 1 || box.right > innerWidth - insets.right + 1)
      fault('runs off the side');
    const { top, bottom } = list?.getBoundingClientRect() ?? box;
    if (top < insets.top - 1 || bottom > innerHeight - insets.bottom + 1)
      fault('lies under a system bar');
    for (const other of texts.slice(at + 1).filter(other => other.list === list)) {
      const across = Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left);
      const down = Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top);
      if (across > 1 && down > 1) fault(`overlaps “${other.element.textContent}”`);
    }
  }

  for (const verdict of root.querySelectorAll('[role=status]')) {
    const list = scrollerOf(verdict);
    if (verdict.getBoundingClientRect().bottom > list.getBoundingClientRect().bottom)
      faults.push('the verdict is out of sight');
  }
  return faults;
}
