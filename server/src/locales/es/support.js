export default {
  notifications: {
    support: { answered: { title: "Soporte te ha respondido", body: "{{topic}}" } },
  },
};
