export default {
  errors: {
    email_taken: "An account with this e-mail address already exists.",
    wrong_credentials: "That e-mail address and password do not match.",
    onboarding_needed: "Choose a role first.",
    already_onboarded: "This account already has a role.",
    mail_off: "Mail is off on this server.",
    provider_unavailable: "The sign-in provider is not answering. Try again in a moment.",
    social_sign_in_failed: "Signing in was cancelled or took too long. Start again.",
    provider_gave_no_address: "The provider did not share an e-mail address.",
    address_not_proved:
      "An account with this e-mail address exists. It can be joined only once the address is verified both here and with the provider. Sign in the way you did before.",
    has_confirmed_bookings:
      "You have a booking that is confirmed or on hold. It must be completed or cancelled first.",
    has_unsettled_money:
      "Money owed to you has not arrived yet. Check your payout account under Payments.",
    already_deleted: "This account has already been deleted.",
  },
  validation: { wrongCode: "That code is wrong or has expired. Check it, or ask for a new one." },
  erased: { user: "Deleted user", act: "Deleted act", event: "Removed event" },
  accountMail: {
    verify: {
      subject: "Verify your Talent Booking address",
      text: "Your code is {{code}}.\n\nEnter it in the app, under Settings, within {{minutes}} minutes.\n\nIf you did not open an account, ignore this message.",
    },
    reset: {
      subject: "Reset your Talent Booking password",
      text: "Your code is {{code}}.\n\nEnter it in the app within {{minutes}} minutes to choose a new password. Never share it.\n\nIf you did not ask for it, ignore this message: your password has not changed.",
    },
  },
};
