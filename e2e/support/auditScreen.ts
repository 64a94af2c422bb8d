import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { sizes } from '../../src/theme';

/** The axe rules that have a counterpart on a phone: names, roles, states and contrast. */
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-required-attr',
  'aria-roles',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'nested-interactive',
  'role-img-alt',
];

/** Runs in the page. */
function findLayoutProblems(minimumTargetSize: number) {
  const controlSelector =
    'button, input:not([type=file]), [role=button], [role=link], [role=tab], [role=radio], [role=switch], [role=checkbox]';
  const listVisible = (selector: string) =>
    [...document.querySelectorAll<HTMLElement>(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    );
  const describeElement = (element: HTMLElement) => element.ariaLabel ?? element.innerText;
  const isInHorizontalScroller = (element: HTMLElement | null): boolean =>
    element !== null &&
    (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
      isInHorizontalScroller(element.parentElement));

  const smallTargets = listVisible(controlSelector).filter(
    ({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minimumTargetSize,
  );
  const overflowingTexts = listVisible('[dir=auto]:not(input)').filter((element) => {
    const { left, right } = element.getBoundingClientRect();
    return (left < -1 || right > innerWidth + 1) && !isInHorizontalScroller(element);
  });
  return [
    ...smallTargets.map((element) => `touch-target: ${describeElement(element)}`),
    ...overflowingTexts.map((element) => `horizontal-overflow: ${describeElement(element)}`),
  ];
}

export function auditLayout(page: Page) {
  return page.evaluate(findLayoutProblems, sizes.touchTarget);
}

export async function auditAccessibility(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withRules(AXE_RULES)
    .exclude('[aria-hidden=true]')
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(-120)} ${failureSummary}`),
  );
}
