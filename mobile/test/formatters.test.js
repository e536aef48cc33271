import { parseAmount } from "@talent-booking/domain/typedNumbers";
import { createFormatters } from "../src/utils/formatters";

test.each([
  ["es", "ES", "1200.50", "EUR", "1200,50", 120_050],
  ["es", "MX", "1200.50", "MXN", "1200.50", 120_050],
  ["es", "ES", "1.500", "KWD", "1.500", 1500],
  ["en", "US", "1200.50", "USD", "1200.50", 120_050],
])("a field in %s-%s shows %s %s as %s", (language, region, plain, currency, shown, value) => {
  expect(createFormatters({ language, region }).typable(plain)).toBe(shown);
  expect(parseAmount(shown, currency)).toEqual({ value });
});
