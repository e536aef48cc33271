const PATHS = {
  gig: (id) => `/gig/${id}`,
  booking: (id) => `/booking/${id}`,
  offer: (id) => `/offer/${id}`,
  thread: (id) => `/thread/${id}`,
  act: (id) => `/act/${id}`,
  roster: (id) => (id ? `/roster/${id}` : "/roster"),
  representation: () => "/representation",
  payments: () => "/payments",
  help: (id) => (id ? `/help/${id}` : "/help"),
};

/** The address of what a notification or a "Needs you" item is about. */
export const pathOfSubject = ({ type, id }) => PATHS[type](id);
