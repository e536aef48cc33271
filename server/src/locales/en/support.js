export default {
  notifications: { support: { answered: { title: "Support answered you", body: "{{topic}}" } } },
};
