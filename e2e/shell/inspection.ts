import type { Page } from '@playwright/test';

import { accessibilityViolations, expect } from '../support';

/** Runs in the page. Lists whatever is coloured, does not fit, or is too small to use. */
export function findFlaws(): string[] {
  const TARGET = 47.5;
  const scrolls = (box: Element) => /auto|scroll/.test(getComputedStyle(box).overflowY);
  const isScrolledTo = (part: Element | null): boolean =>
    part !== null && (scrolls(part) || isScrolledTo(part.parentElement));

  const slides = (part: Element | null): boolean =>
    part !== null && (getComputedStyle(part).overflowX === 'auto' || slides(part.parentElement));

  function textFlaws(text: Element): Record<string, boolean> {
    const { width, top, bottom } = text.getBoundingClientRect();
    const { fontSize, textAlign, textOverflow, webkitLineClamp } = getComputedStyle(text);
    const isShortened = webkitLineClamp !== 'none' && text.scrollHeight > text.clientHeight + 1;
    const control = text.closest('button')?.getBoundingClientRect();
    const longestWord = Math.max(...text.textContent!.split(/\s/).map(word => word.length));
    return {
      'cut off': text.scrollWidth > text.clientWidth + 1 && textOverflow !== 'ellipsis',
      // Chromium draws it after the aligned line, beyond the edge.
      'ellipsis out of sight': isShortened && textAlign !== 'start',
      'spills from its control':
        !!control && (top < control.top - 1 || bottom > control.bottom + 1),
      squeezed: longestWord > 5 && width < 2 * parseFloat(fontSize),
    };
  }

  return [...document.querySelectorAll('#root *')].flatMap(element => {
    if (!element.checkVisibility({ visibilityProperty: true, opacityProperty: true })) return [];
    const { color, backgroundColor, borderTopColor, display } = getComputedStyle(element);
    const { left, right, top, bottom, width, height } = element.getBoundingClientRect();
    const isControl = element.matches(
      'button, [role=button], [role=radio], [role=checkbox], [role=tab]',
    );
    const isInFront = !element.closest('[inert]');
    const isText = element.firstChild?.nodeType === Node.TEXT_NODE && display !== 'inline';
    const flaws = {
      coloured: [color, backgroundColor, borderTopColor].some(
        paint => new Set(paint.match(/[\d.]+/g)?.slice(0, 3)).size > 1,
      ),
      overflows:
        (left < -1 || right > innerWidth + 1) &&
        display !== 'inline' &&
        !slides(element.parentElement),
      'too small': isControl && Math.min(width, height) < TARGET,
      'out of reach':
        isControl && isInFront && !isScrolledTo(element) && (top < -1 || bottom > innerHeight + 1),
      'no room to scroll':
        isInFront && scrolls(element) && element.scrollHeight > height + 1 && height < 2 * TARGET,
      ...(isText && textFlaws(element)),
    };
    const name = element.ariaLabel ?? element.textContent?.slice(0, 40);
    return Object.entries(flaws).flatMap(([flaw, isFound]) => (isFound ? `${flaw}: ${name}` : []));
  });
}

export async function inspect(page: Page, screen: string) {
  await expect
    .configure({ soft: true })
    .poll(() => page.evaluate(findFlaws), screen)
    .toEqual([]);
  const serious = (await accessibilityViolations(page))
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
  expect.soft(serious, screen).toEqual([]);
}
