import { translateKeys } from './visibleScreen';

const INVALID_SHARE = 0.12;
const DAY_MS = 86_400_000;
const DAY_OFFSETS = [0, 0, -1, -1, -3, -12, -29, -45, -88, -200, -364, -365, -366, -800, 1, 7, 30, 31, 365];
const TIMES = ['00:00', '07:30', '08:00', '12:00', '20:00', '23:59'];

const TEXTS = {
  valid: [
    'Biscuit',
    ' biscuit ',
    'Lyme',
    '汤圆',
    'Zoë 🐾',
    `O'Neil "<b>" 100%`,
    '../a\\b',
    'x'.repeat(20),
    '$t(a) & b',
  ],
  invalid: ['', '   ', 'x'.repeat(101), 'a\u0000b', '\ud83d', 'long '.repeat(4_001)],
};
const DECIMALS = {
  valid: ['4.5', '4,5', '４．５', ' 12 ', '19.99', '0.11', '60', '149.9'],
  invalid: ['', '0', '-3', 'abc', '1e3', '1.2.3', '€5', '1,234.50', '1000000', '1000000.01'],
};
const INTEGERS = { valid: ['1', '2', '3', '30'], invalid: ['', '0', '2.5', '99999', 'abc'] };
const PHONE_NUMBERS = {
  valid: ['0571 8800 1234', '+1 (312) 555-0100'],
  invalid: ['call me', '1'.repeat(60)],
};
const CITIES = {
  valid: [
    'Hangzhou',
    ' hangzhou',
    '杭州',
    '杭州市',
    'ÉVORA',
    'évora',
    'Chicago',
    'Little  Snoring',
    'little snoring',
    'Oslo',
    '',
  ],
  invalid: ['x'.repeat(101)],
};
const COORDINATES = {
  valid: ['30.25, 120.16', '41.88 -87.63', '-90, 180', '0, 0', ''],
  invalid: ['91, 0', '30.25', 'the park'],
};

const SAMPLES_BY_INPUT_MODE = { decimal: DECIMALS, numeric: INTEGERS, tel: PHONE_NUMBERS };
const CITY_LABELS = translateKeys('checkIns.form.city');
const COORDINATE_LABELS = translateKeys('checkIns.position.coordinates');

/** Formats the local calendar date of `date` as `YYYY-MM-DD`. */
export function formatIsoDate(date) {
  return date.toLocaleDateString('en-CA');
}

/** A phone's date picker cannot produce a date outside its range. */
function choosePickerValue({ value, minimumDate = '0000', maximumDate = '9999' }, random, now) {
  if (value.includes(':')) return random.pickItem(TIMES);
  const dates = DAY_OFFSETS.map((offset) => formatIsoDate(new Date(now.getTime() + offset * DAY_MS)));
  return random.pickItem([value, ...dates.filter((date) => date >= minimumDate && date <= maximumDate)]);
}

function getSamples({ element, label }) {
  if (CITY_LABELS.includes(label)) return CITIES;
  if (COORDINATE_LABELS.includes(label)) return COORDINATES;
  return SAMPLES_BY_INPUT_MODE[element.props.inputMode] ?? TEXTS;
}

export function isPicker({ label }) {
  return label.endsWith(' picker');
}

/** Returns a value for the text input or picker `control`. Some values for text inputs are invalid. */
export function chooseInputValue(control, random, now) {
  if (isPicker(control)) return choosePickerValue(control.element.props, random, now);
  const { valid, invalid } = getSamples(control);
  return random.pickItem(random.getFraction() < INVALID_SHARE ? invalid : valid);
}

/** True when the text input `control` is empty or holds one of the invalid samples. */
export function needsValue(control) {
  const { value } = control.element.props;
  return !value || getSamples(control).invalid.includes(value);
}
