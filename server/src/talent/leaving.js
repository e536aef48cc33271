import { inArray } from "drizzle-orm";
import { talents } from "./tables.js";

const change = (ctx, talentIds, changes) =>
  ctx.db.update(talents).set(changes).where(inArray(talents.id, talentIds));

export default {
  close: (ctx, { talentIds }) => change(ctx, talentIds, { published: false, alertThreshold: null }),

  erase: (ctx, { talentIds }) =>
    change(ctx, talentIds, {
      stageName: ctx.t("erased:act"),
      genres: [],
      bio: "",
      feeMin: null,
      feeMax: null,
      setLengthMin: null,
      cityId: "",
      city: "",
      lat: 0,
      lng: 0,
      media: [],
      photoUrl: null,
      riderNotes: "",
    }),
};
