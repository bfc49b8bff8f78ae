import { expect, type JSHandle, type Page, test } from '@playwright/test';

/**
 * Lets the calling spec run suites from `test/contracts` against the preview's stand-ins. Those suites use only the
 * globals below, which Jest and Playwright have in common. Returns the getter of the current test's page.
 */
export function setUpHarness(): () => Page {
  const { describe, beforeEach, afterEach } = test;
  Object.assign(globalThis, { describe, it: test, beforeEach, afterEach, expect });

  let currentPage: Page;
  beforeEach(async ({ page }) => {
    currentPage = page;
    await page.goto('/?harness=true');
    await page.waitForFunction(() => 'serviceHarness' in window);
  });
  return () => currentPage;
}

/** Returns a copy of an object in the page. Its methods run there, and return promises. */
export async function createRemoteObject(handle: JSHandle) {
  const properties = await handle.evaluate((target) =>
    Object.entries(target).map(([name, value]) => ({ name, value, isMethod: typeof value === 'function' })),
  );
  const createMethod =
    (name) =>
    (...parameters) =>
      handle.evaluate((target, call) => target[call.name](...call.parameters), { name, parameters });
  return Object.fromEntries(
    properties.map(({ name, value, isMethod }) => [name, isMethod ? createMethod(name) : value]),
  );
}

export async function getRemoteService(page: Page, serviceName) {
  return createRemoteObject(
    await page.evaluateHandle((name) => window.serviceHarness.services[name], serviceName),
  );
}
