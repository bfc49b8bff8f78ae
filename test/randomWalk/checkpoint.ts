import { computeExpectedFigures } from './expectedFigures';
import { readHomeFigures } from './homeFigures';
import { formatIsoDate } from './inputValues';
import { readScreen, translateKeys } from './visibleScreen';

const EXIT_KEYS = [
  'common.form.discard',
  'common.close',
  'common.back',
  'common.errors.goHome',
  'common.cancel',
];
const MAX_EXIT_COUNT = 50;

function findControl(...labels) {
  const { controls } = readScreen();
  return labels.map((label) => controls.find((control) => control.label.startsWith(label))).find(Boolean);
}

/** Closes sheets and screens until the tabs or the first-run screen show. Returns whether there is a pet. */
async function returnToRoot(walker) {
  for (let exitCount = 0; exitCount < MAX_EXIT_COUNT; exitCount += 1) {
    const homeTab = findControl(...translateKeys('common.tabs.home'));
    if (homeTab) return walker.operateControl(homeTab).then(() => true);
    if (findControl(...translateKeys('pets.firstRun.addFirstPet'))) return false;
    await walker.operateControl(findControl(...translateKeys(...EXIT_KEYS)));
  }
  throw new Error(`The root screen was not reached within ${MAX_EXIT_COUNT} exits.`);
}

async function exportBackup(walker) {
  await walker.operateControl(findControl(...translateKeys('home.settings')));
  for (const label of ['English', 'Export JSON', 'Done', 'Back'])
    await walker.operateControl(findControl(label));
  return JSON.parse(walker.lastBackupText);
}

async function selectPet(walker, petIndex) {
  await walker.operateControl(findControl('Switch pet'));
  await walker.operateControl(readScreen().controls.filter(({ role }) => role === 'radio')[petIndex]);
}

/** Exports a backup, expects each pet's Home to agree with it, and returns it. Returns null when there is no pet. */
export async function verifyHomeAgainstBackup(walker) {
  if (!(await returnToRoot(walker))) return null;
  const backup = await exportBackup(walker);
  for (const [petIndex, pet] of backup.pets.entries()) {
    await selectPet(walker, petIndex);
    const today = formatIsoDate(walker.services.clock.getNow());
    expect(readHomeFigures()).toEqual(computeExpectedFigures(backup, pet, today));
  }
  return backup;
}
