import { actSummaryShape, profileShape } from "../talent/shapes.js";

const { genres, feeMin, feeMax, currency, travelRadiusKm, published } = profileShape.shape;

export const listingShape = actSummaryShape.extend({
  genres,
  feeMin,
  feeMax,
  currency,
  travelRadiusKm,
  published,
});
