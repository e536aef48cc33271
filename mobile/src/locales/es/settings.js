export default {
  account: "Cuenta",
  language: "Idioma",
  saved: "Guardado",
  mailOff:
    "Este servidor tiene el correo desactivado: no verifica direcciones ni restablece contraseñas.",
  credits: "Datos de ciudades de GeoNames, con licencia CC BY 4.0.",
  cards: { title: "Tarjetas", detail: "Para pagar tus reservas" },
  payout: { title: "Cuenta de cobro", detail: "Donde recibes tus ingresos" },
  verify: {
    needed: "Tu correo no está verificado",
    open: "Verificar",
    title: "Verifica tu correo",
    message: "Escribe el código que enviamos a {{email}}.",
    action: "Verificar correo",
    sent: "Hay un código nuevo en camino",
    done: "Correo verificado",
  },
  groups: {
    matches: { title: "Eventos afines", detail: "Eventos nuevos con buena puntuación" },
    bids: { title: "Propuestas", detail: "Enviadas, aceptadas o rechazadas" },
    offers: { title: "Ofertas", detail: "Ofertas, contraofertas y respuestas" },
    bookings: { title: "Reservas", detail: "Contratos, recordatorios y cancelaciones" },
    payments: { title: "Pagos", detail: "Cargos, cobros y reembolsos" },
    roster: { title: "Representación", detail: "Invitaciones y cambios de comisión" },
    chat: { title: "Chat", detail: "Mensajes nuevos" },
    support: { title: "Soporte", detail: "Respuestas del equipo de soporte" },
  },
  deletion: {
    open: "Eliminar cuenta",
    title: "¿Eliminar tu cuenta?",
    notYet: "Todavía no es posible",
    ends: {
      title: "Qué termina de inmediato",
      detail:
        "Tus propuestas y ofertas abiertas, las reservas sin pagar y tu representación. Se cierran todas tus sesiones.",
      detail_organizer:
        "Tus eventos y ofertas abiertos y las reservas sin pagar. Se cierran todas tus sesiones.",
      detail_representative:
        "Tu cartera y los perfiles que creaste, con sus propuestas, ofertas y reservas sin pagar. Los artistas con cuenta propia conservan las suyas, y tú renuncias a esa comisión.",
    },
    erased: {
      title: "Qué se borra en 30 días como máximo",
      detail: "Tu perfil, tus imágenes y tus datos personales. Tus mensajes quedan anónimos.",
    },
    kept: {
      title: "Qué se conserva",
      detail:
        "Las facturas, los contratos firmados y el registro de pagos, que la otra parte también necesita.",
    },
    understand: "Entiendo que no se puede deshacer",
    action: "Eliminar mi cuenta",
    done: "Tu cuenta se eliminó",
  },
};
