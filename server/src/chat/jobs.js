import { notifyUnread } from "./reminders.js";

export default { "chat.unread": notifyUnread };
