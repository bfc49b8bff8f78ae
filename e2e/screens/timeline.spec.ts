import { test } from '../preview';
import { QUERY_STATES } from './queryStates';

test('list, filters and years', async ({ preview }) => {
  const { t } = preview;
  await preview.open('/timeline', { dataset: 'sample' });
  await preview.capture('timeline');
  await preview.tap(t('timeline.filters.illness'), 'radio');
  await preview.capture('timeline-filtered');
  await preview.tap(t('timeline.filters.all'), 'radio');
  await preview.tap(t('timeline.jumpToYear'));
  await preview.capture('timeline-years');
  await preview.tap('2023', 'radio');
  await preview.capture('timeline-earlier-year');
  const birth = preview.page.getByText(t('timeline.events.born', { name: 'Mochi' }));
  while (!(await birth.isVisible())) await preview.scrollBy(2_000);
  await preview.scrollBy(2_000);
  await preview.capture('timeline-end');
});

test('search', async ({ preview }) => {
  const { t } = preview;
  await preview.open('/timeline?focus=search', { dataset: 'sample' });
  await preview.enterText(t('timeline.search.label'), 'cat');
  await preview.getControl(/A truce on the sofa/).waitFor();
  await preview.capture('timeline-search');
  await preview.enterText(t('timeline.search.label'), 'xylophone');
  await preview.page.getByText(t('timeline.noMatch.title')).waitFor();
  await preview.capture('timeline-no-match');
});

test('empty filter', async ({ preview }) => {
  await preview.open('/timeline', { dataset: 'emptyPet' });
  await preview.capture('timeline-new-pet');
  await preview.tap(preview.t('timeline.filters.diary'), 'radio');
  await preview.capture('timeline-empty');
});

test('extreme content', async ({ preview }) => {
  await preview.open('/timeline', { dataset: 'extreme' });
  await preview.capture('timeline-extreme');
  await preview.tap(preview.t('timeline.filters.expenses'), 'radio');
  await preview.capture('timeline-extreme-expenses');
});

for (const { state, fault } of QUERY_STATES) {
  test(state, async ({ preview }) => {
    await preview.open('/', { dataset: 'emptyPet' });
    await preview.injectFault(fault);
    await preview.tap(preview.t('home.search'));
    await preview.capture(`timeline-${state}`);
  });
}
