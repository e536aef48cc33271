import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { CURRENCY_CODES, isCurrency, minorDigits } from "../src/currencies.js";
import {
  amountToText,
  formatMoney,
  formatMoneyRange,
  MAX_AMOUNT,
  shareOf,
  toBasisPoints,
} from "../src/money.js";
import { cancellationAward, splitCharge, splitDeposit } from "../src/settlement.js";
import { HOUR } from "../src/time.js";
import { parseAmount, parsePercent } from "../src/typedNumbers.js";

const SEEDED = { seed: 20270106, numRuns: 2000 };
const anyAmount = fc.integer({ min: 1, max: MAX_AMOUNT });

// Fee, award, commission %; then charge, refund, net, commission, platform.
const SETTLEMENTS = [
  [100000, 100000, 20, 105000, 0, 80000, 20000, 5000],
  [33333, 33333, 12.5, 35000, 0, 29166, 4167, 1667],
  [10010, 10010, 15, 10511, 0, 8508, 1502, 501],
  [2750, 2750, 10.2, 2888, 0, 2469, 281, 138],
  [55555, 55555, 15, 58333, 0, 47222, 8333, 2778],
  [100000, 50000, 0, 105000, 55000, 50000, 0, 0],
  [33333, 16667, 20, 35000, 18333, 13334, 3333, 0],
  [100000, 0, 20, 105000, 105000, 0, 0, 0],
  [100000, 70000, 20, 105000, 35000, 56000, 14000, 0],
];

for (const [fee, award, rate, charge, refund, net, commission, platform] of SETTLEMENTS) {
  test(`a fee of ${fee} with ${award} awarded at ${rate}%`, () => {
    assert.deepEqual(splitCharge({ fee, award, commissionBp: toBasisPoints(rate) }), {
      charge,
      award,
      refund,
      net,
      commission,
      platform,
    });
  });
}

test("a share equals exact arithmetic, rounded half up", () => {
  fc.assert(
    fc.property(anyAmount, fc.integer({ min: 0, max: 10000 }), (amount, basisPoints) => {
      assert.equal(
        BigInt(shareOf(amount, basisPoints)),
        (BigInt(amount) * BigInt(basisPoints) + 5000n) / 10000n,
      );
      const { deposit, balance } = splitDeposit(amount, basisPoints);
      assert.equal(deposit + balance, amount);
    }),
    SEEDED,
  );
});

test("the shares of any settlement are whole, never negative, and add up to the charge", () => {
  const deals = anyAmount.chain((fee) =>
    fc.record({
      fee: fc.constant(fee),
      award: fc.integer({ min: 0, max: fee }),
      commissionBp: fc.integer({ min: 0, max: 5000 }),
    }),
  );
  fc.assert(
    fc.property(deals, (deal) => {
      const { charge, net, commission, platform, refund } = splitCharge(deal);
      assert.ok(
        [net, commission, platform, refund].every((share) => Number.isInteger(share) && share >= 0),
      );
      assert.equal(net + commission + platform + refund, charge);
      assert.equal(net + commission, deal.award);
    }),
    SEEDED,
  );
});

test("only an organizer cancelling inside the window pays the cancellation fee", () => {
  const performanceAt = new Date("2027-06-12T20:00Z");
  const terms = { fee: 33333, cancelFeeBp: 5000, cancelWindowHours: 168, performanceAt };
  const edge = performanceAt - 168 * HOUR;
  assert.equal(cancellationAward(terms, "organizer", new Date(edge)), 0);
  assert.equal(cancellationAward(terms, "organizer", new Date(edge + 1)), 16667);
  assert.equal(cancellationAward(terms, "talent", new Date(edge + 1)), 0);
});

test("amounts are read as people type them", () => {
  const typed = {
    USD: {
      19.99: 1999,
      "$1,800": 180000,
      "1 800": 180000,
      "1,234.56": 123456,
      "usd 20": 2000,
      "1.500,00": 150000,
      ".5": 50,
    },
    EUR: {
      "123,00": 12300,
      "1.234,56": 123456,
      "1.234,56 €": 123456,
      "1\u202f234,5": 123450,
      "1.500": 150000,
    },
    JPY: { 50000: 50000, "50,000": 50000, "¥50.000": 50000, "５００": 500 },
    KWD: { 1.234: 1234 },
    INR: { "₹1,00,000": 10000000 },
  };
  for (const [currency, cases] of Object.entries(typed)) {
    for (const [text, value] of Object.entries(cases))
      assert.deepEqual(parseAmount(text, currency), { value }, `${currency} ${text}`);
  }
});

test("an amount that cannot be read names its cause", () => {
  const causes = {
    19.9999: "tooPrecise",
    19.999: "ambiguousNumber",
    "-5": "negative",
    "-$5": "negative",
    "1e5": "notANumber",
    abc: "notANumber",
    "": "required",
    "1,2,3": "badGrouping",
    "€5": "otherCurrency",
    99999999999: "amountTooLarge",
  };
  for (const [text, problem] of Object.entries(causes))
    assert.equal(parseAmount(text, "USD").problem, problem, text);
  assert.equal(parseAmount("10.5", "JPY").problem, "wholeNumber");
});

test("any amount, in any currency, reads back from its own text", () => {
  fc.assert(
    fc.property(anyAmount, fc.constantFrom(...CURRENCY_CODES), (amount, currency) => {
      assert.deepEqual(parseAmount(amountToText(amount, currency), currency), { value: amount });
    }),
    SEEDED,
  );
});

test("percentages take a comma, a sign and two decimals", () => {
  assert.deepEqual(parsePercent("12,5 %"), { value: 12.5 });
  assert.equal(parsePercent("0.125").problem, "tooPrecise");
});

test("currencies have ISO 4217 digits, and metals and test codes are not money", () => {
  assert.deepEqual(["USD", "JPY", "KWD", "IQD"].map(minorDigits), [2, 0, 3, 3]);
  assert.deepEqual(["XOF", "XAU", "XTS"].map(isCurrency), [true, false, false]);
  assert.deepEqual(
    [formatMoney(180000, "USD"), formatMoney(1990, "USD"), formatMoney(55555, "JPY")],
    ["$1,800", "$19.90", "¥55,555"],
  );
  assert.equal(formatMoneyRange(150000, 220000, "USD"), "$1,500–2,200");
});
