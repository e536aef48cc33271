export default {
  unread: "{{number}} unread",
  allRead: "Nothing unread",
  new: "Unread",
  markAll: "Mark all as read",
  none: "No notifications yet",
  noneHint: "Bids, offers, contracts and payments are announced here as they happen.",
};
