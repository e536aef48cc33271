export default {
  errors: {
    email_taken: "An account with this e-mail address already exists.",
    wrong_credentials: "That e-mail address and password do not match.",
    onboarding_needed: "Choose a role first.",
    already_onboarded: "This account already has a role.",
  },
};
