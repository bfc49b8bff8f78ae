import { test } from '../preview';
import { QUERY_STATES } from './queryStates';

const PANEL_PATH = '/health?tab=medications';

async function openInsulinPanel(preview, options = {}) {
  await preview.open(PANEL_PATH, { dataset: 'sample', ...options });
  await preview.tap(preview.t('common.switchPet', { name: 'Mochi' }));
  await preview.page.getByRole('dialog').getByText('汤圆').click();
  await getDoseButtons(preview).first().waitFor();
}

function getDoseButtons(preview) {
  return preview.getControl(new RegExp(`^${preview.t('medications.give')}[:：]`));
}

test('today’s doses and the double-dose question', async ({ preview }) => {
  await openInsulinPanel(preview);
  await preview.capture('medications');
  await getDoseButtons(preview).first().click();
  await preview.getControl(preview.t('common.undo')).waitFor();
  await preview.capture('medications-given');
  await getDoseButtons(preview).first().click();
  await preview.capture('medications-too-soon');
});

test('detail, correction, stop and edit', async ({ preview }) => {
  const { t } = preview;
  await preview.open('/medications/detail?id=schedule-insulin', { dataset: 'sample' });
  await preview.capture('medication-detail');
  await preview.tap(t('medications.stop.action'));
  await preview.capture('medication-stop');
  await preview.tap(t('common.cancel'));
  await preview.scrollBy(560);
  await preview.capture('medication-history');
  await preview.tap(new RegExp(`${t('medications.states.given')}, ${t('common.yesterday')}`));
  await preview.capture('medication-dose-correction');
  await preview.tap(t('common.close'));
  await preview.tap(t('common.edit'));
  await preview.tap(t('medications.form.interval'), 'radio');
  await preview.capture('medication-edit');
});

test('an ended course', async ({ preview }) => {
  await preview.open(PANEL_PATH, { dataset: 'sample' });
  await preview.capture('medications-ended');
  await preview.tap(/Ear drops/);
  await preview.capture('medication-detail-ended');
});

for (const { state, fault } of QUERY_STATES) {
  test(`the panel's ${state} state`, async ({ preview }) => {
    await preview.open('/health?tab=weight', { dataset: 'emptyPet' });
    await preview.injectFault(fault);
    await preview.tap(preview.t('health.tabs.medications'), 'tab');
    await preview.capture(`medications-${state}`);
  });

  test(`the ${state} state of the detail screen and the form`, async ({ preview }) => {
    const { t } = preview;
    await preview.open(PANEL_PATH, { dataset: 'sample' });
    await preview.injectFault(fault);
    await preview.tap(/Ear drops/);
    await preview.capture(`medication-detail-${state}`);
    await preview.tap(t('common.back'));
    await preview.tap(t('health.add.medications'));
    await preview.capture(`medication-add-${state}`);
  });
}

test('the first schedule, without exact alarms', async ({ preview }) => {
  const { t } = preview;
  await preview.open(PANEL_PATH, { dataset: 'emptyPet', deny: 'exactAlarms' });
  await preview.capture('medications-empty');
  await preview.tap(t('health.add.medications'));
  await preview.capture('medication-add');
  await preview.tap(t('medications.form.addTime'));
  await preview.pickValue(t('medications.form.time', { number: 2 }), '08:00');
  await preview.tap(t('common.save'));
  await preview.capture('medication-add-invalid');
  await preview.enterText(t('medications.form.name'), 'Amoxicillin');
  await preview.tap(t('common.form.clearField', { label: t('medications.form.time', { number: 2 }) }));
  await preview.tap(t('common.save'));
  await preview.capture('medications-exact-alarms');
  await preview.tap(t('medications.exactAlarms.notNow'));
  await preview.capture('medications-exact-alarms-denied');
});

test('a new time zone', async ({ preview, context }) => {
  await openInsulinPanel(preview);
  await context.addInitScript(() => {
    const { resolvedOptions } = Intl.DateTimeFormat.prototype;
    Intl.DateTimeFormat.prototype.resolvedOptions = function () {
      return { ...resolvedOptions.call(this), timeZone: 'America/Winnipeg' };
    };
  });
  await preview.open(PANEL_PATH);
  await preview.getControl(preview.t('medications.timeZone.confirm')).waitFor();
  await preview.capture('medications-time-zone');
});

test('extreme content', async ({ preview }) => {
  await preview.open(PANEL_PATH, { dataset: 'extreme' });
  await preview.capture('medications-extreme');
  await preview.open('/medications/detail?id=extreme-schedule-0');
  await preview.capture('medication-detail-extreme');
});
