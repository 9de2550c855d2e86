// Intl is not used: its output differs between Android, iOS and Node, and on
// Hermes it converts a decimal string to a float.
import { compareAmounts, normalizeAmount } from './arithmetic';

interface Notation {
  /** Matches each position of the integer part that takes a group separator. */
  groupPattern: RegExp;
  groupSeparator: string;
  decimalSeparator: string;
}

const NO_BREAK_SPACE = '\u00a0';
const MINUS_SIGN = '\u2212';

/** 125,000.00 */
const POINT: Notation = {
  groupPattern: /\B(?=(\d{3})+$)/g,
  groupSeparator: ',',
  decimalSeparator: '.',
};
/** 1,25,000.00 */
const LAKH: Notation = { ...POINT, groupPattern: /\B(?=(\d{2})*\d{3}$)/g };
/** 125.000,00 */
const COMMA: Notation = {
  ...POINT,
  groupSeparator: '.',
  decimalSeparator: ',',
};
/** 125 000,00 */
const SPACE: Notation = { ...COMMA, groupSeparator: ' ' };
/** 125’000.00 */
const APOSTROPHE: Notation = { ...POINT, groupSeparator: '’' };

/** `#` stands for the number. The bundled fonts contain every symbol. */
const FORMATS: Record<string, [template: string, notation: Notation]> = {
  ARS: ['AR$ #', COMMA],
  AUD: ['A$#', POINT],
  BDT: ['৳#', LAKH],
  BRL: ['R$ #', COMMA],
  BTN: ['Nu. #', LAKH],
  CAD: ['CA$#', POINT],
  CHF: ['CHF #', APOSTROPHE],
  CLP: ['CLP #', COMMA],
  CNY: ['CN¥#', POINT],
  COP: ['COP #', COMMA],
  CZK: ['# Kč', SPACE],
  DKK: ['# DKK', COMMA],
  EUR: ['# €', COMMA],
  GBP: ['£#', POINT],
  HKD: ['HK$#', POINT],
  HUF: ['# Ft', SPACE],
  IDR: ['Rp #', COMMA],
  INR: ['₹#', LAKH],
  JPY: ['¥#', POINT],
  KRW: ['₩#', POINT],
  KZT: ['# ₸', SPACE],
  MXN: ['MX$#', POINT],
  MYR: ['RM #', POINT],
  NGN: ['₦#', POINT],
  NOK: ['# NOK', SPACE],
  NPR: ['NPR #', LAKH],
  NZD: ['NZ$#', POINT],
  PEN: ['S/ #', POINT],
  PHP: ['₱#', POINT],
  PLN: ['# zł', SPACE],
  RON: ['# lei', COMMA],
  RUB: ['# ₽', SPACE],
  SEK: ['# SEK', SPACE],
  SGD: ['S$#', POINT],
  TRY: ['₺#', COMMA],
  UAH: ['# ₴', SPACE],
  USD: ['$#', POINT],
  UYU: ['UYU #', COMMA],
  VND: ['# ₫', COMMA],
  ZAR: ['R #', SPACE],
};

/** Writes an amount as the currency's users do, in every app language. */
export function formatMoney(amount: string, currency: string): string {
  const [template, notation] = FORMATS[currency] ?? [`${currency} #`, POINT];
  const normalized = normalizeAmount(amount, currency);
  const sign = normalized.startsWith('-') ? MINUS_SIGN : '';
  const [integer = '', fraction] = normalized.replace('-', '').split('.');
  const number =
    integer.replace(notation.groupPattern, notation.groupSeparator) +
    (fraction ? notation.decimalSeparator + fraction : '');
  return sign + template.replace('#', number).replace(/ /g, NO_BREAK_SPACE);
}

/** The symbol that `formatMoney` writes, which may be the currency's code. */
export function getCurrencySymbol(currency: string): string {
  return FORMATS[currency]?.[0].replace('#', '').trim() ?? currency;
}

/** `formatMoney`, with a plus sign before an increase. */
export function formatMoneyChange(change: string, currency: string): string {
  const sign = compareAmounts(change, '0') > 0 ? '+' : '';
  return sign + formatMoney(change, currency);
}

export function isCountedInLakhs(currency: string): boolean {
  return FORMATS[currency]?.[1] === LAKH;
}
