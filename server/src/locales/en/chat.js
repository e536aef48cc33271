export default {
  errors: { thread_read_only: "This chat is closed, because its offer has ended." },
  notifications: { chat: { unread: { title: "New message", body: "{{title}}, {{act}}." } } },
};
