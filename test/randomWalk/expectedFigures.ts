// Recomputes Home's figures from a backup by the product's rules. It deliberately imports no app code.

const DAY_MS = 86_400_000;
const DUE_SOON_DAYS = 30;
/** The walk types one city under both its names. */
const CITY_ALIASES = { 杭州: 'hangzhou' };

function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

function countDistinct(values) {
  return new Set(values.filter(Boolean)).size;
}

function normalizeName(name) {
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}

function countCities(checkIns) {
  const names = checkIns.map(({ city = '' }) => normalizeName(city).replace(/市$/, ''));
  return countDistinct(names.map((name) => CITY_ALIASES[name] ?? name));
}

function countDaysTogether({ arrivalDate, birthDate, archivedOn }, today) {
  const startDate = arrivalDate ?? birthDate;
  return startDate ? Math.max(1, countDaysBetween(startDate, archivedOn ?? today) + 1) : null;
}

function summarizeVaccines(pet, doses, today) {
  const oldestFirst = doses.toSorted(
    (a, b) => a.givenOn.localeCompare(b.givenOn) || a.id.localeCompare(b.id),
  );
  const latestDoses = new Map(
    oldestFirst.map((dose) => [dose.presetKey ?? normalizeName(dose.customName), dose]),
  );
  const daysUntilDue = [...latestDoses.values()]
    .filter((dose) => !pet.archivedOn && !dose.trackingStopped)
    .map((dose) => countDaysBetween(today, dose.nextDueOn));
  return {
    overdueCount: daysUntilDue.filter((days) => days < 0).length,
    dueSoonCount: daysUntilDue.filter((days) => days >= 0 && days <= DUE_SOON_DAYS).length,
  };
}

/** A badge stays unlocked after its records are deleted, so stored unlocks count as well as met conditions. */
function countBadges(records, daysTogether) {
  const { vaccineDoses, illnessCases, checkIns, diaryEntries, expenses, weightEntries, badgeUnlocks } =
    records;
  const conditions = {
    pet_created: true,
    dose_count_1: vaccineDoses.length >= 1,
    dose_count_5: vaccineDoses.length >= 5,
    illness_case_count_1: illnessCases.length >= 1,
    illness_case_recovered: illnessCases.some(({ status }) => status === 'recovered'),
    check_in_count_1: checkIns.length >= 1,
    city_count_2: countCities(checkIns) >= 2,
    city_count_5: countCities(checkIns) >= 5,
    check_in_beach: checkIns.some(({ placeType }) => placeType === 'beach'),
    check_in_mountain: checkIns.some(({ placeType }) => placeType === 'mountain'),
    favorite_count_10: checkIns.filter(({ favorite }) => favorite).length >= 10,
    diary_entry_count_1: diaryEntries.length >= 1,
    milestone_count_5: countDistinct(diaryEntries.map(({ milestoneKey }) => milestoneKey)) >= 5,
    expense_count_1: expenses.length >= 1,
    expense_month_count_3: countDistinct(expenses.map(({ date }) => date.slice(0, 7))) >= 3,
    weight_entry_count_10: weightEntries.length >= 10,
    days_together_365: daysTogether >= 365,
  };
  const metKeys = Object.keys(conditions).filter((key) => conditions[key]);
  return countDistinct([...metKeys, ...badgeUnlocks.map(({ badgeKey }) => badgeKey)]);
}

export function computeExpectedFigures(backup, pet, today) {
  const records = Object.fromEntries(
    Object.entries(backup)
      .filter(([, value]) => Array.isArray(value))
      .map(([collection, rows]) => [collection, rows.filter(({ petId }) => petId === pet.id)]),
  );
  const daysTogether = countDaysTogether(pet, today);
  const monthExpenses = records.expenses.filter(({ date }) => date.startsWith(today.slice(0, 7)));
  return {
    ...summarizeVaccines(pet, records.vaccineDoses, today),
    monthCents: monthExpenses.reduce((sum, { amountCents }) => sum + amountCents, 0),
    cityCount: countCities(records.checkIns),
    badgeCount: countBadges(records, daysTogether),
    daysTogether,
  };
}
