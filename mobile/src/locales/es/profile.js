export default {
  photos: {
    noAccess: "Permite el acceso a las fotos en los ajustes del teléfono para añadirlas.",
    tooLarge: "Una foto puede ocupar {{max}} MB como máximo.",
    unreadable: "Ese archivo no es una foto que podamos leer. Prueba con un JPEG o PNG.",
  },
};
