import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import {
  amountSchema,
  checkDecimals,
  positiveAmountSchema,
} from '../src/money/amount';
import {
  compareAmounts,
  fromMinorUnits,
  normalizeAmount,
  splitIntoInstalments,
  subtractAmounts,
  sumAmounts,
} from '../src/money/arithmetic';
import { currencySchema } from '../src/money/currency';
import { formatMoney, formatMoneyChange } from '../src/money/format';
import { parseTypedAmount } from '../src/money/typed-amount';

const PROPERTY_OPTIONS = { seed: 4217 };

const moneyArbitrary = fc
  .tuple(fc.bigInt(0n, 10n ** 15n - 1n), fc.constantFrom('INR', 'JPY', 'KWD'))
  .map(([minorUnits, currency]) => ({
    amount: fromMinorUnits(minorUnits, currency),
    currency,
  }));

describe('currencySchema', () => {
  test('ignores case and surrounding spaces', () => {
    assert.equal(currencySchema.parse(' inr '), 'INR');
  });

  test('refuses a code that ISO 4217 lacks', () => {
    assert.equal(currencySchema.safeParse('ABC').success, false);
  });
});

describe('amount validation', () => {
  for (const input of [
    '',
    '-5',
    '1e3',
    '1,250',
    '1.2345',
    'NaN',
    '1'.repeat(16),
    12.5,
  ]) {
    test(`refuses ${JSON.stringify(input)}`, () => {
      assert.equal(amountSchema.safeParse(input).success, false);
    });
  }

  test('zero is not a positive amount', () => {
    assert.equal(positiveAmountSchema.safeParse('0.00').success, false);
  });

  for (const [currency, accepted, refused] of [
    ['JPY', '100.00', '100.5'],
    ['INR', '100.550', '100.555'],
    ['KWD', '100.555', '100.5555'],
  ] as const) {
    test(`${currency} accepts ${accepted} and refuses ${refused}`, () => {
      assert.equal(checkDecimals(accepted, currency), undefined);
      assert.equal(checkDecimals(refused, currency)?.code, 'too_many_decimals');
    });
  }
});

describe('arithmetic', () => {
  for (const [currency, amounts, expected] of [
    ['INR', ['0.1', '0.2'], '0.30'],
    ['INR', ['999999999999999.99', '0.02'], '1000000000000000.01'],
    ['JPY', ['250000', '1.00'], '250001'],
    ['KWD', ['1.005', '2.12'], '3.125'],
  ] as const) {
    test(`${amounts.join(' + ')} is ${expected} ${currency}`, () => {
      assert.equal(sumAmounts([...amounts], currency), expected);
    });
  }

  test('a difference under one unit keeps its sign', () => {
    assert.equal(subtractAmounts('1.00', '1.05', 'INR'), '-0.05');
  });

  test('amounts compare by value', () => {
    assert.equal(compareAmounts('9.5', '10'), -1);
    assert.equal(compareAmounts('10.00', '10'), 0);
    assert.equal(compareAmounts('100000.001', '100000'), 1);
  });

  test('excess decimals throw instead of rounding', () => {
    assert.throws(() => normalizeAmount('1.005', 'INR'), RangeError);
  });
});

describe('splitIntoInstalments', () => {
  for (const [currency, expected] of [
    ['INR', ['3333.33', '3333.33', '3333.34']],
    ['JPY', ['3333', '3333', '3334']],
    ['KWD', ['3333.333', '3333.333', '3333.334']],
  ] as const) {
    test(`the last ${currency} instalment takes the remainder`, () => {
      assert.deepEqual(splitIntoInstalments('10000', 3, currency), expected);
    });
  }

  test('instalments always sum to the amount', () => {
    fc.assert(
      fc.property(
        moneyArbitrary,
        fc.integer({ min: 1, max: 12 }),
        ({ amount, currency }, count) => {
          const instalments = splitIntoInstalments(amount, count, currency);
          assert.equal(sumAmounts(instalments, currency), amount);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('formatMoney', () => {
  for (const [amount, currency, expected] of [
    ['125000', 'INR', '₹1,25,000.00'],
    ['123456789.5', 'INR', '₹12,34,56,789.50'],
    ['999', 'INR', '₹999.00'],
    ['-0.5', 'INR', '−₹0.50'],
    ['1250000', 'JPY', '¥1,250,000'],
    ['1250.5', 'KWD', 'KWD\u00a01,250.500'],
    ['1250.5', 'EUR', '1.250,50\u00a0€'],
    ['1250.5', 'USD', '$1,250.50'],
  ] as const) {
    test(`writes ${amount} ${currency} as ${expected}`, () => {
      assert.equal(formatMoney(amount, currency), expected);
    });
  }

  test('a change shows its direction', () => {
    assert.equal(formatMoneyChange('10', 'JPY'), '+¥10');
    assert.equal(formatMoneyChange('-10', 'JPY'), '−¥10');
  });
});

describe('parseTypedAmount', () => {
  for (const [text, decimalSeparator, currency, expected] of [
    [' 1250.50 ', '.', 'INR', '1250.50'],
    ['1,25,000.50', '.', 'INR', '125000.50'],
    ['5,000', '.', 'JPY', '5000'],
    ['1.250,5', ',', 'EUR', '1250.5'],
    ['1 250,50', ',', 'EUR', '1250.50'],
    ['1.250', ',', 'EUR', '1250'],
    ['12.50', ',', 'EUR', '12.50'],
    ['13,75', '.', 'INR', '13.75'],
    ['1.250', '.', 'KWD', '1.250'],
    ['₹ 1,250.50', '.', 'INR', '1250.50'],
    ['12,50 €', ',', 'EUR', '12.50'],
    ['\u200eKWD 50', '.', 'KWD', '50'],
    ['.5', '.', 'INR', '0.5'],
    ['12.', '.', 'INR', '12'],
    ['१२५०.५०', '.', 'INR', '1250.50'],
    ['১২৫০', '.', 'BDT', '1250'],
    ['١٬٢٥٠٫٥٠٠', '٫', 'KWD', '1250.500'],
  ] as const) {
    test(`reads "${text}" with "${decimalSeparator}" as ${expected} ${currency}`, () => {
      assert.equal(
        parseTypedAmount(text, decimalSeparator, currency),
        expected,
      );
    });
  }

  for (const [text, decimalSeparator, currency] of [
    ['5,000', ',', 'INR'],
    ['5.000', '.', 'EUR'],
    ['1,250', '.', 'KWD'],
  ] as const) {
    test(`refuses the ambiguous "${text}" with "${decimalSeparator}" in ${currency}`, () => {
      assert.equal(
        parseTypedAmount(text, decimalSeparator, currency),
        undefined,
      );
    });
  }

  for (const text of [
    '.',
    '1.2.3',
    '1,2,3',
    '12 50',
    '-5',
    '5k',
    '$5',
    '1₹5',
  ]) {
    test(`refuses the malformed "${text}"`, () => {
      assert.equal(parseTypedAmount(text, '.', 'INR'), undefined);
    });
  }

  test("reads any amount typed with the phone's decimal mark", () => {
    fc.assert(
      fc.property(
        moneyArbitrary,
        fc.constantFrom('.', ','),
        ({ amount, currency }, separator) => {
          const text = amount.replace('.', separator);
          assert.equal(parseTypedAmount(text, separator, currency), amount);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
