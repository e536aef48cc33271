export default {
  errors: { thread_read_only: "Este chat está cerrado porque su oferta ya terminó." },
  notifications: { chat: { unread: { title: "Mensaje nuevo", body: "{{title}}, {{act}}." } } },
};
