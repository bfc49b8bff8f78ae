import type { TFunction } from 'i18next';

import {
  addDays,
  type CalendarDate,
  type CalendarMonth,
  getYear,
  type TimeOfDay,
  toUtcTimestamp,
} from '../domain/dates';
import type { Age } from '../domain/petAge';
import type { WeightUnit } from '../domain/schemas';
import { roundWeight } from '../domain/weightUnits';

const DATE_STYLES = {
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  longWithoutYear: { day: 'numeric', month: 'long' },
  mediumWithoutYear: { day: 'numeric', month: 'short' },
  monthAndYear: { month: 'long', year: 'numeric' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  narrowMonth: { month: 'narrow' },
  weekday: { weekday: 'short' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export interface FormatterOptions {
  t: TFunction;
  languageTag: string;
  today: CalendarDate;
  currency: string;
  weightUnit: WeightUnit;
}

/** Formats values for display. `Intl` formats are slow to construct, so each is built once. */
export class Formatter {
  private readonly dateFormats = new Map<DateStyle, Intl.DateTimeFormat>();
  private readonly numberFormats = new Map<string, Intl.NumberFormat>();

  constructor(readonly options: FormatterOptions) {}

  /** `15 June 2023` in the default style. */
  formatDate(date: CalendarDate, style: DateStyle = 'long'): string {
    return this.getDateFormat(style).format(toUtcTimestamp(date));
  }

  /** Omits the current year: `10 June`, but `2 December 2025`. */
  formatCompactDate(date: CalendarDate, style: 'long' | 'medium' = 'long'): string {
    return this.formatDate(
      date,
      getYear(date) === getYear(this.options.today) ? `${style}WithoutYear` : style,
    );
  }

  /** `Today`, `Yesterday`, `Tomorrow`, or the compact date. */
  formatRelativeDate(date: CalendarDate): string {
    const { t, today } = this.options;
    if (date === today) return t('common.today');
    if (date === addDays(today, -1)) return t('common.yesterday');
    if (date === addDays(today, 1)) return t('common.tomorrow');
    return this.formatCompactDate(date);
  }

  formatMonth(month: CalendarMonth, style: DateStyle = 'monthAndYear'): string {
    return this.formatDate(`${month}-01`, style);
  }

  formatTime(time: TimeOfDay): string {
    return this.getDateFormat('time').format(Date.parse(`2000-01-01T${time}:00Z`));
  }

  formatAge(age: Age): string {
    return this.options.t(`common.age.${age.unit}`, { count: age.count });
  }

  formatNumber(value: number, options: Intl.NumberFormatOptions = {}): string {
    const key = JSON.stringify(options);
    const format = this.numberFormats.get(key) ?? new Intl.NumberFormat(this.options.languageTag, options);
    this.numberFormats.set(key, format);
    return format.format(value);
  }

  /** Shows the hundredths even in a currency that normally has none, so that no stored amount is rounded. */
  formatMoney(amountCents: number): string {
    const fractionDigits = amountCents % 100 === 0 ? {} : { minimumFractionDigits: 2 };
    return this.formatNumber(amountCents / 100, {
      style: 'currency',
      currency: this.options.currency,
      currencyDisplay: 'narrowSymbol',
      ...fractionDigits,
    });
  }

  /** The weight in the current unit, without the unit: one decimal, and two below 1. */
  formatWeightValue(kg: number): string {
    const { value, digitCount } = roundWeight(kg, this.options.weightUnit);
    return this.formatNumber(value, { minimumFractionDigits: digitCount, maximumFractionDigits: digitCount });
  }

  formatWeightUnit(): string {
    return this.options.t(`common.weightUnit.${this.options.weightUnit}`);
  }

  formatWeight(kg: number): string {
    return `${this.formatWeightValue(kg)} ${this.formatWeightUnit()}`;
  }

  private getDateFormat(style: DateStyle): Intl.DateTimeFormat {
    const format =
      this.dateFormats.get(style) ??
      new Intl.DateTimeFormat(this.options.languageTag, {
        ...DATE_STYLES[style],
        timeZone: 'UTC',
        calendar: 'gregory',
      });
    this.dateFormats.set(style, format);
    return format;
  }
}
