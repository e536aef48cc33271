import * as z from "zod";
import { LANGUAGES } from "../locales/index.js";
import { NOTIFICATION_GROUPS } from "../notificationGroups.js";
import { cityId, text } from "./fields.js";
import { newActSchema } from "./talent.js";

export const ROLES = ["talent", "representative", "organizer"];

export const emailAddress = z.string().trim().toLowerCase().max(254).check(z.email());

export const newPassword = z.string().min(8).max(200);

export const registrationSchema = z.object({
  email: emailAddress,
  password: newPassword,
  displayName: text(80),
});

export const signInSchema = z.object({ email: emailAddress, password: z.string().min(1).max(200) });

const talentOnboardingSchema = newActSchema.extend({ role: z.literal("talent") });

const representativeOnboardingSchema = z.object({
  role: z.literal("representative"),
  agencyName: text(80),
});

const organizerOnboardingSchema = z.object({
  role: z.literal("organizer"),
  organizationName: text(80),
  cityId,
});

export const onboardingSchema = z.discriminatedUnion("role", [
  talentOnboardingSchema,
  representativeOnboardingSchema,
  organizerOnboardingSchema,
]);

export const accountChangesSchema = z
  .object({
    displayName: text(80),
    agencyName: text(80),
    organizationName: text(80),
    language: z.enum(LANGUAGES),
    mutedGroups: z.array(z.enum(NOTIFICATION_GROUPS)).max(NOTIFICATION_GROUPS.length),
  })
  .partial();
