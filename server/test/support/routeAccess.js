import { TEST_NUMBERS } from "./marketplace.js";

// Who may call each route. The parties are an `organizer`, an act's `owner` and its `agent`;
// the three strangers have those roles but no part in their deals.

const TALENT_SIDE = ["owner", "agent"];
const PARTIES = ["organizer", ...TALENT_SIDE];
const ORGANIZERS = ["organizer", "strangeOrganizer"];
const AGENTS = ["agent", "strangeAgent"];
const OWNERS = ["owner", "strangeOwner"];
const ANY_TALENT_SIDE = [...OWNERS, ...AGENTS];
const ANY_ROLE = [...ORGANIZERS, ...ANY_TALENT_SIDE];
const APP_USERS = [...ANY_ROLE, "newcomer"];
const SIGNED_IN = [...APP_USERS, "staff"];
export const ANYONE = [...SIGNED_IN, "signedOut"];

const period = "from=2027-01-01&to=2027-01-31";
const reason = { reason: "A reason" };
const amount = { amount: 100_000 };
const account = { accountNumber: TEST_NUMBERS.account };
const credentials = { email: "nobody@example.com", password: "a long password" };

/** `route: [who may call it, body or query]`. A body may be a function of the walk's records. */
export const ROUTE_ACCESS = {
  "GET /health": [ANYONE],
  "GET /openapi.json": [ANYONE],
  "GET /config": [ANYONE],
  "POST /auth/register": [ANYONE, { ...credentials, displayName: "Sam" }],
  "POST /auth/sign-in": [ANYONE, credentials],
  "POST /auth/refresh": [ANYONE, ({ newcomer }) => ({ refreshToken: newcomer.refreshToken })],
  "POST /auth/sign-out": [ANYONE, { refreshToken: "spent" }],
  "POST /auth/forgot-password": [ANYONE],
  "POST /auth/reset-password": [ANYONE],
  "POST /auth/social/start": [ANYONE],
  "GET /auth/social/callback": [ANYONE],
  "POST /auth/social/finish": [ANYONE],

  "GET /me": [SIGNED_IN],
  "PATCH /me": [SIGNED_IN, { language: "en" }],
  "DELETE /me": [APP_USERS],
  "GET /me/deletion": [APP_USERS],
  "POST /me/onboarding": [SIGNED_IN],
  "POST /me/verification-code": [SIGNED_IN],
  "POST /me/verify-email": [SIGNED_IN],
  "GET /me/badges": [ANY_ROLE],
  "GET /me/acts": [ANY_ROLE],
  "GET /cities": [SIGNED_IN, "q=austin"],
  "GET /cities/{cityId}": [SIGNED_IN],
  "GET /home": [ANY_ROLE],
  "GET /home/needs": [ANY_ROLE],
  "GET /home/needs/by-act": [AGENTS],
  "GET /notifications": [ANY_ROLE],
  "POST /notifications/read": [ANY_ROLE],

  "GET /talent": [ANY_ROLE],
  "GET /talent/{id}": [ANY_ROLE],
  "PATCH /talent/{id}": [TALENT_SIDE, { bio: "Soul and funk." }],
  "GET /talent/{id}/free": [ORGANIZERS, "firstDay=2027-06-12"],
  "GET /talent/{id}/activity": [TALENT_SIDE],
  "GET /talent/{id}/availability": [TALENT_SIDE],
  "PUT /talent/{id}/availability": [
    TALENT_SIDE,
    ({ gig }) => ({ firstDay: gig.firstDay, lastDay: gig.firstDay, blocked: true }),
  ],
  "GET /me/favourites": [ORGANIZERS],
  "PUT /me/favourites/{id}": [ORGANIZERS],
  "DELETE /me/favourites/{id}": [ORGANIZERS],
  "POST /uploads": [ANY_ROLE],
  "GET /uploads/{id}": [["owner"]],

  "GET /discover": [ANY_TALENT_SIDE],
  "GET /discover/widening": [ANY_TALENT_SIDE],
  "GET /discover/marked": [ANY_TALENT_SIDE, "mark=saved"],
  "GET /gigs": [ORGANIZERS],
  "POST /gigs": [ORGANIZERS],
  "GET /gigs/{id}": [ANY_ROLE],
  "PATCH /gigs/{id}": [["organizer"], { title: "Renamed" }],
  "POST /gigs/{id}/close": [["organizer"]],
  "POST /gigs/{id}/reopen": [["organizer"]],
  "POST /gigs/{id}/cancel": [["organizer"]],
  "GET /gigs/{id}/mark": [ANY_TALENT_SIDE],
  "PUT /gigs/{id}/mark": [ANY_TALENT_SIDE, { mark: "saved" }],
  "GET /gigs/{id}/suggested-acts": [["organizer"]],
  "POST /gigs/{id}/invitations": [["organizer"], ({ talentId }) => ({ talentId })],

  "GET /gigs/{id}/bids": [["organizer", ...ANY_TALENT_SIDE]],
  "POST /gigs/{id}/bids": [TALENT_SIDE, ({ talentId }) => ({ talentId, ...amount })],
  "GET /bids": [ANY_TALENT_SIDE],
  "GET /bids/{id}": [PARTIES],
  "PATCH /bids/{id}": [TALENT_SIDE, amount],
  "POST /bids/{id}/withdraw": [TALENT_SIDE],
  "POST /bids/{id}/accept": [["organizer"], amount],
  "POST /bids/{id}/decline": [["organizer"]],
  "PUT /bids/{id}/shortlist": [["organizer"], { shortlisted: true }],

  "GET /offers": [ANY_ROLE],
  "GET /offers/counts": [ANY_ROLE],
  "POST /offers": [ORGANIZERS],
  "GET /offers/{id}": [PARTIES],
  "POST /offers/{id}/accept": [TALENT_SIDE, amount],
  "POST /offers/{id}/counter": [TALENT_SIDE, { amount: 120_000 }],
  "POST /offers/{id}/decline": [TALENT_SIDE],
  "POST /offers/{id}/withdraw": [["organizer"]],
  "POST /offers/{id}/withdraw-counter": [TALENT_SIDE],

  "GET /bookings": [ANY_ROLE],
  "GET /bookings/{id}": [[...PARTIES, "staff"]],
  "GET /bookings/{id}/contracts/{version}": [PARTIES],
  "GET /bookings/{id}/cancellation-quote": [PARTIES],
  "PATCH /bookings/{id}/contract": [PARTIES, { version: 1, fee: 5000 }],
  "POST /bookings/{id}/send": [PARTIES],
  "POST /bookings/{id}/sign": [PARTIES, { version: 1, name: "Sam", agreed: true }],
  "POST /bookings/{id}/pay": [["organizer"], ({ organizer }) => ({ cardId: organizer.cardId })],
  "POST /bookings/{id}/confirm-performed": [["organizer"]],
  "POST /bookings/{id}/cancel": [PARTIES, { refund: 105_000 }],
  "POST /bookings/{id}/dispute": [PARTIES, reason],
  "POST /admin/bookings/{id}/dispute": [["staff"], reason],
  "POST /admin/bookings/{id}/resolve": [["staff"], { award: 0, ...reason }],
  "GET /me/contract-terms": [ORGANIZERS],
  "PUT /me/contract-terms": [ORGANIZERS],

  "GET /invoices": [ANY_ROLE],
  "GET /payouts": [ANY_ROLE],
  "GET /me/cards": [ORGANIZERS],
  "POST /me/cards": [ORGANIZERS, { number: TEST_NUMBERS.card }],
  "DELETE /me/cards/{id}": [["organizer"]],
  "GET /me/payout-accounts": [ANY_TALENT_SIDE],
  "GET /me/payout-account": [ANY_TALENT_SIDE],
  "PUT /me/payout-account": [ANY_TALENT_SIDE, account],
  "GET /talent/{id}/payout-account": [TALENT_SIDE],
  "PUT /talent/{id}/payout-account": [TALENT_SIDE, account],
  "POST /talent/{id}/payout-account/answer": [
    ["owner"],
    ({ talentId }) => ({ accountId: talentId, approve: true }),
  ],
  "GET /statements": [ANY_TALENT_SIDE, period],
  "GET /statements/lines": [ANY_TALENT_SIDE, period],
  "GET /statements/export.csv": [ANY_TALENT_SIDE, period],

  "GET /roster": [AGENTS],
  "POST /roster/talent": [AGENTS],
  "GET /roster/{talentId}": [["agent"]],
  "PATCH /roster/{talentId}": [["agent"], { commissionPct: 30 }],
  "DELETE /roster/{talentId}": [TALENT_SIDE],
  "GET /roster/{talentId}/removal": [TALENT_SIDE],
  "POST /roster/{talentId}/claim-code": [["agent"]],
  "POST /roster/invites": [AGENTS, { commissionPct: 10 }],
  "GET /roster/invites/{code}": [APP_USERS],
  "POST /roster/invites/{code}/accept": [[...OWNERS, "newcomer"]],
  "DELETE /roster/invites/{code}": [["agent"]],
  "POST /roster/import": [AGENTS],
  "GET /roster/template.csv": [AGENTS],
  "GET /roster/export.csv": [AGENTS],
  "GET /me/representation": [OWNERS],
  "POST /me/representation/rate": [OWNERS],
  // This bid's agent still represents the act, so there is nothing for anyone to keep.
  "POST /me/representation/left-pending/{id}/keep": [[]],
  "GET /calendar": [ANY_TALENT_SIDE, period],
  "GET /calendar/feeds": [ANY_TALENT_SIDE],
  "POST /calendar/feeds": [TALENT_SIDE, ({ talentId }) => ({ talentId })],
  "DELETE /calendar/feeds/{id}": [["agent"]],
  // Whoever holds the secret address may read it.
  "GET /calendar/feeds/{token}/calendar.ics": [ANYONE],

  "GET /threads": [ANY_ROLE],
  "GET /threads/{id}": [PARTIES],
  "GET /threads/{id}/messages": [PARTIES],
  "GET /support/conversations": [ANY_ROLE],
  "POST /support/conversations": [
    PARTIES,
    ({ booking }) => ({ text: "Help", bookingId: booking.id }),
  ],
  "GET /support/conversations/{id}": [["owner"]],
  "GET /support/conversations/{id}/messages": [["owner"]],
  "POST /support/conversations/{id}/messages": [["owner"], { text: "Hello" }],
};
