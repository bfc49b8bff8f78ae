import { test } from '../preview';

/** Waits until every visible map has drawn its land, then takes the screenshot. */
async function captureWithMap(preview, name) {
  await preview.page.locator('[data-testid=map]:visible').first().waitFor();
  await preview.page.waitForTimeout(300);
  await preview.page
    .locator('[data-testid=map][aria-busy=true]:visible')
    .first()
    .waitFor({ state: 'hidden', timeout: 60_000 });
  await preview.capture(name);
}

test('map, list and filters', async ({ preview }) => {
  const { t } = preview;
  await preview.open('/map', { dataset: 'sample' });
  await captureWithMap(preview, 'map');
  await preview.tap(t('checkIns.checkInCount', { count: 26 }));
  await preview.capture('map-list');
  await preview.tap(t('checkIns.cityCount', { count: 7 }), 'checkbox');
  await preview.capture('map-cities');
  await preview.tap(/^Ningbo/);
  await captureWithMap(preview, 'map-city');
  await preview.tap(t('checkIns.filters.typeTitle'));
  await preview.capture('map-types');
  await preview.tap(t('checkIns.placeTypes.grooming_shop'), 'radio');
  await preview.capture('map-no-match');
});

test('empty map and the first check-in', async ({ preview }) => {
  const { t } = preview;
  await preview.open('/map', { dataset: 'emptyPet', deny: 'location' });
  await captureWithMap(preview, 'map-empty');
  await preview.tap(t('checkIns.add'));
  await preview.capture('check-in-add');
  await preview.enterText(t('checkIns.form.city'), 'suz');
  await preview.tap(t('common.save'));
  await preview.capture('check-in-add-invalid');
  await preview.tap(t('checkIns.position.useCurrent'));
  await preview.enterText(t('checkIns.position.coordinates'), '120.1, 30.2');
  await preview.scrollBy(300);
  await preview.capture('check-in-add-location-denied');
  await preview.tap(t('checkIns.position.chooseOnMap'));
  await captureWithMap(preview, 'check-in-position-picker');
  await preview.tap(t('checkIns.position.confirm'));
  await preview.scrollBy(600);
  await captureWithMap(preview, 'check-in-add-position');
  await preview.enterText(t('checkIns.form.placeName'), 'Riverside');
  await preview.enterText(t('checkIns.form.city'), 'Suzhou');
  await preview.enterText(t('checkIns.position.coordinates'), '');
  await preview.tap(t('common.save'));
  await preview.tap(t('checkIns.checkInCount', { count: 1 }));
  await preview.tap(/^Riverside/);
  await preview.page.waitForURL(/check-ins\/detail/);
  await preview.page.reload();
  await preview.getControl(t('checkIns.detail.addPosition')).waitFor();
  await preview.capture('check-in-detail-no-position');
});

test('detail and edit', async ({ preview }) => {
  await preview.open('/check-ins/detail?id=check-in-jinji', { dataset: 'sample' });
  await captureWithMap(preview, 'check-in-detail');
  await preview.tap(preview.t('common.edit'));
  await preview.capture('check-in-edit');
  await preview.open('/check-ins/detail?id=check-in-longjing');
  await captureWithMap(preview, 'check-in-detail-no-photo');
  await preview.tap(preview.t('checkIns.detail.openMap'));
  await captureWithMap(preview, 'check-in-full-screen-map');
});

test('extreme content', async ({ preview }) => {
  await preview.open('/map', { dataset: 'extreme' });
  await captureWithMap(preview, 'map-extreme');
  await preview.tap(/^\d+ (check-ins|次打卡)$/);
  await preview.capture('map-list-extreme');
  await preview.page.getByTestId('check-in-row').first().click();
  await preview.capture('check-in-detail-extreme');
  await preview.tap(preview.t('common.edit'));
  await preview.tap(preview.t('common.photos.library'));
  await preview.capture('check-in-edit-extreme');
});

test('fifteen years', async ({ preview }) => {
  await preview.open('/map', { dataset: 'fifteenYears' });
  await captureWithMap(preview, 'map-fifteen-years');
  await preview.tap(preview.t('checkIns.checkInCount', { count: 1_050 }));
  await preview.capture('map-list-fifteen-years');
});

async function openMapWithFault(preview, fault) {
  await preview.open('/', { dataset: 'emptyPet' });
  await preview.injectFault(fault);
  await preview.tap(preview.t('common.tabs.map'), 'tab');
  await preview.getControl(preview.t('common.tabs.map'), 'heading').waitFor();
}

test('loading', async ({ preview }) => {
  await openMapWithFault(preview, 'queryHang');
  await preview.capture('map-loading');
});

test('error', async ({ preview }) => {
  await openMapWithFault(preview, 'queryError');
  await captureWithMap(preview, 'map-error');
});
