import * as z from "zod";

export const userShape = z.object({
  id: z.string(),
  authSubject: z.string(),
  email: z.string(),
  emailVerified: z.boolean(),
  role: z.string().nullable(),
  displayName: z.string(),
  talentId: z.string().nullable(),
  agencyName: z.string().nullable(),
  organizationName: z.string().nullable(),
  cityId: z.string().nullable(),
  city: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  timeZone: z.string().nullable(),
  currency: z.string().nullable(),
  language: z.string(),
  mutedGroups: z.array(z.string()),
  createdAt: z.date(),
  deletionRequestedAt: z.date().nullable(),
});

export const credentialsShape = z.object({
  token: z.string(),
  refreshToken: z.string(),
  user: userShape,
});

export const organizerShape = z.object({
  id: z.string(),
  name: z.string(),
  paidCount: z.number(),
  cancelledCount: z.number(),
});

export const deletionShape = z.object({
  obstacles: z.array(z.object({ code: z.string(), message: z.string() })),
});

export const configShape = z.object({
  demoRoles: z.array(z.string()),
  testPayments: z.boolean(),
  mail: z.boolean(),
  providers: z.array(z.object({ id: z.string(), name: z.string() })),
});
