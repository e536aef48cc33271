export default {
  subtitle: "Busca y haz una oferta",
  search: "Buscar por nombre",
  favourites: "Favoritos",
  apply: "Ver artistas",
  favourite: {
    add: "Añadir a favoritos",
    add_named: "Añadir a {{name}} a favoritos",
    remove: "Quitar de favoritos",
    remove_named: "Quitar a {{name}} de favoritos",
  },
  filters: {
    category: {
      chip: "Categoría",
      title: "¿Qué tipo de artista?",
      hint: "Elige una categoría.",
      label: "Categoría",
    },
    cityId: {
      chip: "Lugar",
      title: "¿Dónde es el evento?",
      hint: "Muestra los artistas que viajan hasta allí.",
      label: "Ciudad",
    },
    date: {
      chip: "Fecha",
      title: "¿Cuándo es el evento?",
      hint: "Muestra los artistas que tienen libre ese día.",
      label: "Fecha",
    },
    maxFee: {
      chip: "Caché",
      title: "¿Cuánto puedes gastar?",
      hint: "Muestra los artistas cuyo caché mínimo no pasa de aquí, y los que no indican mínimo.",
      label: "Caché máximo",
    },
    genre: {
      chip: "Género",
      title: "¿Qué género?",
      hint: "Por ejemplo, jazz, house o improvisación.",
      label: "Género",
    },
  },
  none: {
    everyone: {
      title: "Aún no hay artistas publicados",
      hint: "Publica un evento y los artistas cercanos podrán enviar propuestas.",
      action: "Publicar un evento",
    },
    favourites: {
      title: "Aún no tienes favoritos",
      hint: "Toca el corazón de un artista para guardarlo aquí.",
      action: "Ver todos",
    },
    filtered: {
      title: "Ningún artista coincide",
      hint: "Prueba con otro nombre o con menos filtros.",
      action: "Borrar la búsqueda",
    },
  },
};
