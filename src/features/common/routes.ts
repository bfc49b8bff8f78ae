import { type Href, router } from 'expo-router';

export type HealthTab = 'vaccines' | 'medications' | 'illness' | 'weight';

/** The route that opens a record of each kind: its detail screen where it has one, otherwise its form. */
const RECORD_PATHS = {
  vaccineDoses: '/vaccines/edit',
  illnessCases: '/illness/case',
  illnessEntries: '/illness/entry/edit',
  medicationSchedules: '/medications/detail',
  weightEntries: '/weight/edit',
  expenses: '/expense/edit',
  checkIns: '/check-ins/detail',
  diaryEntries: '/diary-entries/detail',
};

export function getRecordHref(kind: keyof typeof RECORD_PATHS, id: string): Href {
  return { pathname: RECORD_PATHS[kind], params: { id } };
}

export function getHealthHref(tab: HealthTab): Href {
  return { pathname: '/health', params: { tab } };
}

export function getPhotoViewerHref(photoUris: string[], index: number): Href {
  return { pathname: '/photos', params: { uris: photoUris.join(','), index } };
}

/** Opens a tab from anywhere, closing the screens above the tabs. A form with changes asks first. */
export function openTab(href: Href): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
