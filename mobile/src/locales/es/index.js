import auth from "./auth";
import availability from "./availability";
import bids from "./bids";
import bookings from "./bookings";
import calendar from "./calendar";
import chat from "./chat";
import common from "./common";
import contracts from "./contracts";
import directory from "./directory";
import discover from "./discover";
import gigs from "./gigs";
import help from "./help";
import home from "./home";
import inbox from "./inbox";
import notifications from "./notifications";
import offers from "./offers";
import onboarding from "./onboarding";
import payments from "./payments";
import profile from "./profile";
import roster from "./roster";
import rosterImport from "./rosterImport";
import settings from "./settings";
import statements from "./statements";
import status from "./status";

export default {
  auth,
  availability,
  bids,
  bookings,
  calendar,
  chat,
  common,
  contracts,
  directory,
  discover,
  gigs,
  help,
  home,
  inbox,
  notifications,
  offers,
  onboarding,
  payments,
  profile,
  roster,
  rosterImport,
  settings,
  statements,
  status,
};
