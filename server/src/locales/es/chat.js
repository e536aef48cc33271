export default {
  errors: { thread_read_only: "Este chat está cerrado." },
  notifications: { chat: { unread: { title: "Mensaje nuevo", body: "{{title}}, {{act}}." } } },
};
