import * as z from "zod";
import { amountOrZero, calendarDate, category, cityId, currency, optionalText } from "./fields.js";

export const directoryFilterSchema = z
  .object({
    q: optionalText(80).describe("Beginnings of words in the stage name"),
    genre: optionalText(40).describe("Beginnings of words in the genres"),
    category,
    cityId: cityId.describe("Acts that travel to this city"),
    date: calendarDate.describe("Acts that are free on this day"),
    maxFee: amountOrZero.describe("Compared with an act's lowest fee"),
    currency: currency.describe("The currency of maxFee"),
  })
  .partial();
