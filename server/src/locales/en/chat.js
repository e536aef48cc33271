export default {
  errors: { thread_read_only: "This chat is closed." },
  notifications: { chat: { unread: { title: "New message", body: "{{title}}, {{act}}." } } },
};
