import { isCountedInLakhs } from '@muster/domain/money/format';

/** Largest first. */
type Scales = [size: bigint, name: string][];

const WORDS_BELOW_TWENTY = `zero one two three four five six seven eight nine
  ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen
  nineteen`.split(/\s+/);
const TENS_WORDS =
  'zero ten twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const COMMON_SCALES: Scales = [
  [1000n, 'thousand'],
  [100n, 'hundred'],
];
const LAKH_SCALES: Scales = [
  [10n ** 7n, 'crore'],
  [10n ** 5n, 'lakh'],
  ...COMMON_SCALES,
];
const MILLION_SCALES: Scales = [
  [10n ** 12n, 'trillion'],
  [10n ** 9n, 'billion'],
  [10n ** 6n, 'million'],
  ...COMMON_SCALES,
];

function spellBelowHundred(value: number): string {
  const tens = TENS_WORDS[Math.floor(value / 10)];
  const units = value % 10 === 0 ? '' : `-${WORDS_BELOW_TWENTY[value % 10]}`;
  return WORDS_BELOW_TWENTY[value] ?? `${tens}${units}`;
}

function spellInteger(value: bigint, scales: Scales): string {
  const scale = scales.find(([size]) => value >= size);
  if (!scale) {
    return spellBelowHundred(Number(value));
  }
  const [size, name] = scale;
  const words = `${spellInteger(value / size, scales)} ${name}`;
  const remainder = value % size;
  return remainder === 0n
    ? words
    : `${words} ${spellInteger(remainder, scales)}`;
}

/** As on a cheque: "INR one lakh four thousand and 50/100 only". */
export function spellAmount(amount: string, currency: string): string {
  const [integer = '0', fraction = ''] = amount.split('.');
  const scales = isCountedInLakhs(currency) ? LAKH_SCALES : MILLION_SCALES;
  const minorUnits =
    Number(fraction) > 0 ? ` and ${fraction}/${10 ** fraction.length}` : '';
  return `${currency} ${spellInteger(BigInt(integer), scales)}${minorUnits} only`;
}
