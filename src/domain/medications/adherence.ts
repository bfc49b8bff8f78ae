export interface Adherence {
  givenCount: number;
  skippedCount: number;
  /** Doses of earlier days that have no log. Today's are not missed yet. */
  missedCount: number;
  /** The sum of the three counts. */
  totalCount: number;
}

/** Returns the share of doses that were given, from 0 to 1 in whole percent. Only a full record rounds to 1. */
export function getAdherenceRatio({ givenCount, totalCount }: Adherence): number | null {
  return totalCount === 0 ? null : Math.floor((givenCount * 100) / totalCount) / 100;
}
