import type { Formatter } from '../../i18n/formatter';

const BYTES_PER_UNIT = { kilobytes: 1e3, megabytes: 1e6, gigabytes: 1e9 };

function selectUnit(byteCount: number): keyof typeof BYTES_PER_UNIT {
  if (byteCount >= BYTES_PER_UNIT.gigabytes) return 'gigabytes';
  return byteCount >= BYTES_PER_UNIT.megabytes ? 'megabytes' : 'kilobytes';
}

/** Uses decimal units, as both phone systems do. The least size shown is 1 KB. */
export function formatFileSize(formatter: Formatter, byteCount: number): string {
  const unit = selectUnit(byteCount);
  const size = Math.max(byteCount / BYTES_PER_UNIT[unit], 1);
  const value = formatter.formatNumber(size, { maximumFractionDigits: size < 10 ? 1 : 0 });
  return formatter.options.t(`backup.size.${unit}`, { value });
}
