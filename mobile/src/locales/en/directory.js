export default {
  subtitle: "Find an act and make an offer",
  search: "Search by name",
  favourites: "Favourites",
  apply: "Show acts",
  favourite: {
    add: "Add to favourites",
    add_named: "Add {{name}} to favourites",
    remove: "Remove from favourites",
    remove_named: "Remove {{name}} from favourites",
  },
  filters: {
    category: {
      chip: "Category",
      title: "What kind of act?",
      hint: "Choose one category.",
      label: "Category",
    },
    cityId: {
      chip: "Anywhere",
      title: "Where is the event?",
      hint: "Shows the acts that travel there.",
      label: "City",
    },
    date: {
      chip: "Any date",
      title: "When is the event?",
      hint: "Shows the acts that are free that day.",
      label: "Date",
    },
    maxFee: {
      chip: "Any fee",
      title: "What can you spend?",
      hint: "Shows acts that start at or under this fee, and those that name no minimum.",
      label: "Highest fee",
    },
    genre: {
      chip: "Genre",
      title: "Which genre?",
      hint: "Such as jazz, house or improv.",
      label: "Genre",
    },
  },
  none: {
    everyone: {
      title: "No acts are published yet",
      hint: "Post a gig, and acts near it can bid.",
      action: "Post a gig",
    },
    favourites: {
      title: "No favourites yet",
      hint: "Tap the heart on an act to keep it here.",
      action: "See all acts",
    },
    filtered: {
      title: "No acts match",
      hint: "Try another name, or fewer filters.",
      action: "Clear the search",
    },
  },
};
