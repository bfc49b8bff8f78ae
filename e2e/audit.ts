import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=radio], [role=tab], [role=switch], [role=checkbox], [role=link]';

async function listAxeFindings(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html.slice(0, 200)}`);
}

function listSmallTargets(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll((controls) =>
    controls
      .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
      .filter((control) => control.offsetWidth < 44 || control.offsetHeight < 44)
      .map((control) => `target below 44 points: ${control.ariaLabel ?? control.textContent}`),
  );
}

/** Returns axe-core's serious and critical findings, and the controls smaller than a thumb. */
export async function auditScreen(page: Page) {
  return [...(await listAxeFindings(page)), ...(await listSmallTargets(page))];
}
