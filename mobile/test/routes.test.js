import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { api } from "../src/lib/api";
import { send } from "../src/lib/http";
import { i18n } from "../src/lib/i18n";
import { accountApi } from "../src/services/accountApi";
import { launch, visit } from "./support/app";

const firstOf = async (path) => (await api.get(path)).items[0];

async function sharedPaths() {
  const { id, threadId, talentId } = await firstOf("/bookings");
  const offer = await firstOf("/offers");
  const question = await api.post("/support/conversations", { text: "How do payouts work?" });
  return [
    ...["/bookings", "/chat", "/notifications", "/needs", "/payments", "/help", "/settings"],
    ...[`/booking/${id}`, `/booking/${id}/contract`, `/thread/${threadId}`, `/act/${talentId}`],
    ...[
      `/booking/${id}/terms`,
      "/payments?tab=invoices",
      `/offer/${offer.id}`,
      `/help/${question.id}`,
    ],
  ];
}

async function talentSidePaths() {
  const [gig, ownAct] = [await firstOf("/discover"), await firstOf("/me/acts")];
  return [
    ...["/discover", "/saved", "/inbox", "/inbox?tab=bids", "/calendar", `/gig/${gig.id}`],
    ...[`/act/${ownAct.id}/edit`, `/act/${ownAct.id}/availability`],
  ];
}

async function invitationCode() {
  const { token } = await accountApi.signInAsDemo("representative");
  const headers = { Authorization: `Bearer ${token}` };
  const data = { commissionPct: 10 };
  return (await send({ method: "post", url: "/roster/invites", data, headers })).inviteCode;
}

const PATHS_BY_ROLE = {
  talent: async () => [
    ...(await talentSidePaths()),
    ...["/profile", "/representation", `/invite/${await invitationCode()}`],
  ],
  representative: async () => [
    ...(await talentSidePaths()),
    ...["/roster", "/roster/import", "/statements", `/roster/${(await firstOf("/me/acts")).id}`],
  ],
  organizer: async () => {
    const [gig, listed] = [await firstOf("/gigs"), await firstOf("/talent")];
    return [
      ...["/gigs", "/talent", "/gig/new", `/gig/${gig.id}`, `/gig/${gig.id}/edit`],
      `/offer/new?talentId=${listed.id}`,
    ];
  },
};

const FAILURES = [
  "errors.crash",
  "errors.load",
  "errors.unavailable",
  "errors.noPage",
  "offline.title",
];

test.each(Object.keys(PATHS_BY_ROLE))("every screen of the %s shows its content", async (role) => {
  await launch(role);
  for (const path of [...(await sharedPaths()), ...(await PATHS_BY_ROLE[role]())]) {
    await visit(path);
    const failure = FAILURES.find((key) => screen.queryByText(i18n.t(key)));
    expect({ path, failure }).toEqual({ path });
    expect(screen.getAllByRole("heading").length).toBeGreaterThan(0);
    if (router.canDismiss()) await act(async () => router.dismissAll());
  }
});
