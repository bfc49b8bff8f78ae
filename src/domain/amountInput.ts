import { parseDecimal } from './numberInput';
import type { ValidationCode } from './validation';

export interface AmountLocale {
  /** ISO 4217 code. */
  currency: string;
  languageTag: string;
  decimalSeparator: string;
}

/** Names that people write for a currency and that `Intl` does not supply. */
const INFORMAL_SYMBOLS: Record<string, string[]> = {
  CNY: ['元', '块', 'RMB'],
  HKD: ['元'],
  INR: ['Rs.', 'Rs'],
  JPY: ['円'],
  KRW: ['원'],
  TWD: ['元'],
  USD: ['US$'],
};
const CURRENCY_SYMBOL = /^(?:[A-Z]{0,3}\p{Sc}|[A-Z]{3}|[元块円원]|kr|zł|Kč|Ft|RM|Rp|Rs)$/u;
const NUMBER_CHARACTERS = /[\p{Nd}\s.,'’。．，+−-]/gu;
const FULL_WIDTH_SYMBOLS = /[＄￠-￦Ａ-Ｚａ-ｚ]/g;

/** Returns the symbol of `currency` in `languageTag`, such as `$` or, for `symbol`, `US$`. */
export function getCurrencySymbol(
  { currency, languageTag }: Omit<AmountLocale, 'decimalSeparator'>,
  currencyDisplay: 'narrowSymbol' | 'symbol' = 'narrowSymbol',
): string {
  const format = new Intl.NumberFormat(languageTag, {
    style: 'currency',
    currency,
    currencyDisplay,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  return format.format(0).replace(/[\p{Nd}\s\u200e\u200f]/gu, '');
}

/** Returns every spelling of the currency in upper case, longest first so that `US$` matches before `$`. */
function listCurrencySymbols({ currency, languageTag }: AmountLocale): string[] {
  return [
    currency,
    getCurrencySymbol({ currency, languageTag }),
    getCurrencySymbol({ currency, languageTag }, 'symbol'),
    getCurrencySymbol({ currency, languageTag: 'en' }, 'symbol'),
    ...(INFORMAL_SYMBOLS[currency] ?? []),
  ]
    .map((symbol) => symbol.normalize('NFKC').toUpperCase())
    .sort((first, second) => second.length - first.length);
}

function removeAffixes(text: string, symbols: string[]): string {
  const prefix = symbols.find((symbol) => text.toUpperCase().startsWith(symbol)) ?? '';
  const remainder = text.slice(prefix.length);
  const suffix = symbols.find((symbol) => remainder.toUpperCase().endsWith(symbol)) ?? '';
  return remainder.slice(0, remainder.length - suffix.length);
}

/** Parses an amount, with or without the symbol of `locale.currency`, into hundredths. It does not check the range. */
export function parseAmount(
  input: string,
  locale: AmountLocale,
): { amountCents: number } | { errorCode: ValidationCode } {
  const text = input.replace(FULL_WIDTH_SYMBOLS, (symbol) => symbol.normalize('NFKC')).trim();
  if (text === '') return { errorCode: 'required' };

  const symbols = listCurrencySymbols(locale);
  const numberText = removeAffixes(text, symbols);
  const amount = parseDecimal(numberText, locale.decimalSeparator);
  if (amount === null) {
    const symbol = text.replace(NUMBER_CHARACTERS, '');
    const isOtherCurrency = CURRENCY_SYMBOL.test(symbol) && !symbols.includes(symbol.toUpperCase());
    return { errorCode: isOtherCurrency ? 'otherCurrency' : 'invalidNumber' };
  }
  const amountCents = Math.round(amount * 100);
  const hasExtraDecimals = Number.isSafeInteger(amountCents) && amountCents / 100 !== amount;
  return hasExtraDecimals ? { errorCode: 'tooManyDecimals' } : { amountCents };
}
