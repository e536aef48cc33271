export default {
  errors: { too_many_favourites: "You can keep {{max}} favourites. Remove one to add another." },
};
