export default {
  errors: { too_many_favourites: "Puedes tener {{max}} favoritos. Quita uno para añadir otro." },
};
