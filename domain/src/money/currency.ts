import { z } from 'zod';
import { describeIssue } from '../api/errors';

/** The circulating ISO 4217 currencies, by the decimals of their minor unit. */
const CODES_BY_DECIMAL_COUNT = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF',
  2: `AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BMD BND BOB BRL
    BSD BTN BWP BYN BZD CAD CDF CHF CNY COP CRC CUP CVE CZK DKK DOP DZD EGP ERN
    ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ GYD HKD HNL HTG HUF IDR ILS INR IRR
    JMD KES KGS KHR KPW KYD KZT LAK LBP LKR LRD LSL MAD MDL MGA MKD MMK MNT MOP
    MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD PAB PEN PGK PHP PKR PLN
    QAR RON RSD RUB SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL
    THB TJS TMT TOP TRY TTD TWD TZS UAH USD UYU UZS VED VES WST XCD XCG YER ZAR
    ZMW ZWG`,
  3: 'BHD IQD JOD KWD LYD OMR TND',
};

export const MAX_DECIMAL_COUNT = 3;

const DECIMAL_COUNTS = new Map(
  Object.entries(CODES_BY_DECIMAL_COUNT).flatMap(([decimalCount, codes]) =>
    codes.split(/\s+/).map(code => [code, Number(decimalCount)]),
  ),
);

export const CURRENCY_CODES = [...DECIMAL_COUNTS.keys()].sort();

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine(code => DECIMAL_COUNTS.has(code), {
    ...describeIssue({
      code: 'unknown_currency',
      message: 'Expected an ISO 4217 currency code, such as INR.',
    }),
    // Refinements of the enclosing object may then assume a known currency.
    abort: true,
  });

export function getDecimalCount(currency: string): number {
  const decimalCount = DECIMAL_COUNTS.get(currency);
  if (decimalCount === undefined) {
    throw new RangeError(`Unknown currency "${currency}".`);
  }
  return decimalCount;
}
