import { expect, test } from '../preview';
import { QUERY_STATES } from './queryStates';

for (const [name, dataset] of [
  ['home', 'sample'],
  ['home-empty', 'emptyPet'],
  ['home-extreme', 'extreme'],
]) {
  test(name, async ({ preview }) => {
    await preview.open('/', { dataset });
    await expect(preview.page.locator('[aria-busy=true]')).toHaveCount(0);
    await preview.capture(name);
    await preview.scrollBy(10_000);
    await preview.capture(`${name}-end`);
  });
}

for (const { state, fault } of QUERY_STATES) {
  test(state, async ({ preview }) => {
    // A tab is mounted when it is first opened, so Home's queries start after the fault.
    await preview.open('/expenses', { dataset: 'sample' });
    await preview.injectFault(fault);
    await preview.tap(preview.t('common.tabs.home'), 'tab');
    await preview.capture(`home-${state}`);
  });
}
