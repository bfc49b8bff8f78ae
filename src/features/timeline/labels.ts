import type { TFunction } from 'i18next';

import type { SearchTerm } from '../../data/repositories/timeline';
import {
  BADGE_KEYS,
  EXPENSE_CATEGORIES,
  ILLNESS_ENTRY_TYPES,
  ILLNESS_STATUSES,
  MILESTONE_KEYS,
  PLACE_TYPES,
  VACCINE_PRESET_KEYS,
} from '../../domain/schemas';
import { matchesName, parseSearchWords } from '../../domain/search';
import { TIMELINE_KINDS, type TimelineKind } from '../../domain/timeline';

/** For each kind, the translated name of each label key. */
export type Labels = Partial<Record<TimelineKind, Record<string, string>>>;

function translateKeys<Key extends string>(
  keys: readonly Key[],
  translateKey: (key: Key) => string,
): Record<string, string> {
  return Object.fromEntries(keys.map((key) => [key, translateKey(key)]));
}

export function createLabels(t: TFunction): Labels {
  return {
    badgeUnlocks: translateKeys(BADGE_KEYS, (key) => t(`badges.items.${key}.name`)),
    checkIns: translateKeys(PLACE_TYPES, (key) => t(`checkIns.placeTypes.${key}`)),
    diaryEntries: translateKeys(MILESTONE_KEYS, (key) => t(`diary.milestones.${key}.title`)),
    expenses: translateKeys(EXPENSE_CATEGORIES, (key) => t(`expenses.categories.${key}`)),
    illnessCases: translateKeys(ILLNESS_STATUSES, (key) => t(`illness.statuses.${key}`)),
    illnessEntries: translateKeys(ILLNESS_ENTRY_TYPES, (key) => t(`illness.entryTypes.${key}`)),
    vaccineDoses: translateKeys(VACCINE_PRESET_KEYS, (key) => t(`vaccines.presets.${key}`)),
  };
}

/** Records store keys, not names, so each word of `input` is first looked up in the current language's names. */
export function createSearchTerms(input: string, labels: Labels, t: TFunction): SearchTerm[] {
  return parseSearchWords(input).map((word) => {
    const labelKeys = Object.entries(labels).map(([kind, names]) => [
      kind,
      Object.entries(names)
        .filter(([, name]) => matchesName(name, word))
        .map(([key]) => key),
    ]);
    return {
      word,
      kinds: TIMELINE_KINDS.filter((kind) => matchesName(t(`timeline.kinds.${kind}`), word)),
      labelKeys: Object.fromEntries(labelKeys),
    };
  });
}
