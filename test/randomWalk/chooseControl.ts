import { isPicker, needsValue } from './inputValues';
import { translateKeys } from './visibleScreen';

function matchLabels(...keys) {
  const labels = translateKeys(...keys);
  return ({ label, texts }) => labels.includes(texts[0] ?? label);
}

const isAddButton = matchLabels(
  'checkIns.add',
  'diary.add',
  'expenses.add',
  'illness.detail.addEntry',
  'medications.form.addTitle',
  'vaccines.form.addTitle',
  'weight.form.addTitle',
);

const isHealthTab = matchLabels(
  'health.tabs.medications',
  'health.tabs.illness',
  'health.tabs.weight',
  'health.tabs.vaccines',
);
const isDoseButton = matchLabels('medications.give', 'medications.skip', 'medications.detail.extraDose');

/**
 * A control belongs to the first group that matches it. A uniform choice would rarely complete a form. The weight
 * of a group with a `halfLife` halves once each of its controls on the screen has been used that many times.
 */
const CONTROL_GROUPS = [
  { weight: 60, matches: isPicker },
  { weight: 20, matches: (control) => control.role === 'textbox' && needsValue(control) },
  { weight: 0.7, matches: ({ role }) => role === 'textbox' },
  { weight: 150, halfLife: 1, matches: matchLabels('illness.caseForm.addTitle') },
  { weight: 30, halfLife: 2, matches: isAddButton },
  { weight: 6, halfLife: 0.2, matches: matchLabels('pets.switcher.addPet') },
  { weight: 20, halfLife: 3, matches: isDoseButton },
  { weight: 12, matches: matchLabels('common.save', 'common.form.discard') },
  { weight: 4, matches: matchLabels('common.undo') },
  { weight: 4, matches: matchLabels('common.back') },
  { weight: 3, matches: matchLabels('common.delete') },
  { weight: 1.5, matches: matchLabels('common.close') },
  { weight: 0.2, matches: matchLabels('pets.deletion.confirm') },
  { weight: 8, matches: (control) => control.role === 'tab' && isHealthTab(control) },
  { weight: 5, matches: ({ role }) => role === 'tab' },
  { weight: 3, matches: ({ role }) => role === 'radio' },
  { weight: 10, halfLife: 3, matches: () => true },
];

function pickWeighted(random, items, getWeight) {
  let remainder = random.getFraction() * items.reduce((sum, item) => sum + getWeight(item), 0);
  return items.find((item) => (remainder -= getWeight(item)) < 0);
}

/** Returns a function that picks a group by its weight, then one of its controls, favouring the less used. */
export function createControlChooser(random) {
  const useCounts = new Map();

  return function chooseControl(controls, pathname) {
    // Labels that differ only in a date or a number count as one control.
    const getKey = ({ label }) => `${pathname} ${label.replace(/[\d,].*/, '')}`;
    const getUseCount = (control) => useCounts.get(getKey(control)) ?? 0;
    const groups = Map.groupBy(controls, (control) => CONTROL_GROUPS.find(({ matches }) => matches(control)));
    const [, members] = pickWeighted(
      random,
      [...groups],
      ([{ weight, halfLife = Infinity }, candidates]) =>
        weight / (1 + Math.min(...candidates.map(getUseCount)) / halfLife),
    );
    const control = pickWeighted(random, members, (member) => 1 / (1 + getUseCount(member)) ** 2);
    useCounts.set(getKey(control), getUseCount(control) + 1);
    return control;
  };
}
