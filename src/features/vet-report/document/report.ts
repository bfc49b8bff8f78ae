import type { ReportRecords } from '../../../data/repositories/vetReport';
import type { Pet } from '../../../domain/schemas';
import type { Formatter } from '../../../i18n/formatter';
import type { ReportPhotos } from '../reportPhotos';

/** Everything that the document is rendered from. */
export interface Report extends ReportRecords {
  pet: Pet;
  photos: ReportPhotos;
  formatter: Formatter;
}
