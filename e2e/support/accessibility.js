import AxeBuilder from '@axe-core/playwright';

/** Resolves to one line for each element of `page` that violates a WCAG A or AA rule. */
export async function findAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
