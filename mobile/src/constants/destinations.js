import BriefcaseBusiness from "lucide-react-native/icons/briefcase-business";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import CircleUserRound from "lucide-react-native/icons/circle-user-round";
import Compass from "lucide-react-native/icons/compass";
import Handshake from "lucide-react-native/icons/handshake";
import House from "lucide-react-native/icons/house";
import Inbox from "lucide-react-native/icons/inbox";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Megaphone from "lucide-react-native/icons/megaphone";
import MessageCircle from "lucide-react-native/icons/message-circle";
import MicVocal from "lucide-react-native/icons/mic-vocal";
import Settings from "lucide-react-native/icons/settings";
import Users from "lucide-react-native/icons/users";
import Wallet from "lucide-react-native/icons/wallet";

export const TAB_ICONS = {
  home: House,
  discover: Compass,
  gigs: Megaphone,
  inbox: Inbox,
  talent: MicVocal,
  bookings: CalendarDays,
  chat: MessageCircle,
};

const TALENT_SIDE_TABS = ["home", "discover", "inbox", "bookings", "chat"];

export const TABS_BY_ROLE = {
  talent: TALENT_SIDE_TABS,
  representative: TALENT_SIDE_TABS,
  organizer: ["home", "gigs", "talent", "bookings", "chat"],
};

export const ROLE_ICONS = {
  talent: MicVocal,
  representative: BriefcaseBusiness,
  organizer: Megaphone,
};

/** Each name is a key under `common:places` and, with a slash in front, an address. */
export const DRAWER_ROWS = [
  { name: "home", icon: House },
  { name: "profile", icon: CircleUserRound, roles: ["talent"] },
  { name: "representation", icon: Handshake, roles: ["talent"] },
  { name: "roster", icon: Users, roles: ["representative"] },
  { name: "calendar", icon: CalendarDays, roles: ["talent", "representative"] },
  { name: "payments", icon: Wallet },
  { name: "help", icon: LifeBuoy },
  { name: "settings", icon: Settings },
];

export const ROLE_TONES = { talent: "done", representative: "violet", organizer: "info" };
