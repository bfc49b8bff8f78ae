/** Records per pet. Each illness case and medication schedule also has child records. */
export interface RecordCounts {
  vaccineDoses: number;
  illnessCases: number;
  medicationSchedules: number;
  weightEntries: number;
  expenses: number;
  checkIns: number;
  diaryEntries: number;
}

export interface DatasetShape {
  petCount: number;
  /** Each kind's records are spread evenly over this many days, ending today. */
  dayCount: number;
  counts: RecordCounts;
}

/** With child records and a memoir, one pet has 667 records a year. */
function getCountsForYears(yearCount: number): RecordCounts {
  return {
    vaccineDoses: 20 * yearCount,
    illnessCases: 3 * yearCount,
    medicationSchedules: 5 * yearCount,
    weightEntries: 52 * yearCount,
    expenses: 240 * yearCount,
    checkIns: 70 * yearCount,
    diaryEntries: 121 * yearCount,
  };
}

const FIFTEEN_YEARS = 15 * 365;

export const DATASET_SHAPES = {
  oneYear: { petCount: 3, dayCount: 365, counts: getCountsForYears(1) },
  fifteenYears: { petCount: 3, dayCount: FIFTEEN_YEARS, counts: getCountsForYears(15) },
  /** Fifteen years with ten times as many records a day. */
  tenfold: { petCount: 3, dayCount: FIFTEEN_YEARS, counts: getCountsForYears(150) },
  onePet: {
    petCount: 1,
    dayCount: FIFTEEN_YEARS,
    counts: { ...getCountsForYears(40), checkIns: 5_000, diaryEntries: 5_000 },
  },
  twentyPets: { petCount: 20, dayCount: 3 * 365, counts: getCountsForYears(3) },
  busyMonth: { petCount: 1, dayCount: 28, counts: getCountsForYears(5) },
} satisfies Record<string, DatasetShape>;

export type ShapeName = keyof typeof DATASET_SHAPES;
