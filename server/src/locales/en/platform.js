export default {
  errors: {
    invalid_input: "Some fields need another look.",
    malformed_request: "The request could not be read.",
    unsupported_type: "This kind of content is not accepted here.",
    not_signed_in: "Please sign in.",
    not_allowed: "You cannot do that.",
    not_found: "We could not find that.",
    wrong_state: "That is not possible now: {{state}}.",
    key_reused: "This Idempotency-Key was already used with another body.",
    too_large: "That is too large.",
    too_fast: "Too many tries. Wait a little and try again.",
    server_fault: "Something went wrong on our side. Please try again.",
    database_unavailable: "The database is not answering.",
    not_your_act: "You do not represent this act.",
    owner_only: "Only the act's owner can do that.",
  },
  validation: {
    nothingToChange: "Name at least one thing to change.",
    unknownUpload: "One of these photos is not an upload of yours. Add it again.",
  },
};
