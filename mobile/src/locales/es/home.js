const waiting = "{{amount}} en espera";

export default {
  needsYou: "Pendiente de ti",
  seeAll: "Ver todo ({{total}})",
  noNeeds: "No tienes nada pendiente",
  noNeedsHint: "Las ofertas, los contratos y los pagos aparecen aquí cuando te toca.",
  getStarted: "Primeros pasos",
  nextUp: "A continuación",
  tiles: {
    upcoming: "Próximas",
    offers: "Ofertas",
    chats: "Chats sin leer",
    paidOut: "Cobrado",
    paidOut_representative: "Neto de artistas",
    spent: "Total pagado",
  },
  needs: {
    offer: { title: "Responder oferta, {{amount}}" },
    counter: { title: "Responder contraoferta, {{amount}}" },
    send: { title: "Enviar el contrato", tag: "Enviar" },
    sign: { title: "Firmar contrato, versión {{version}}", tag: "Firmar" },
    pay: { title: "Pagar {{amount}} para confirmar", tag: "Pagar" },
    confirm: { title: "Confirmar la actuación", tag: "Confirmar" },
    bids: {
      title_one: "Revisar {{count}} propuesta",
      title_other: "Revisar {{count}} propuestas",
      tag: "Revisar",
    },
    payout_failed: { title: "Corregir la cuenta de cobro", about: waiting, tag: "Falló" },
    payout_waiting: { title: "Añadir una cuenta de cobro", about: waiting, tag: "En espera" },
    commission_failed: { title: "Corregir la cuenta de comisión", about: waiting, tag: "Falló" },
    commission_waiting: { title: "Añadir cuenta de comisión", about: waiting, tag: "En espera" },
    account: { title: "Aprobar la cuenta de cobro", about: "Termina en {{title}}", tag: "Revisar" },
    rate: { title: "Nueva comisión, {{percent}}", about: "La pide {{title}}", tag: "Revisar" },
    left_pending: {
      title_one: "Mantener o retirar {{count}} propuesta",
      title_other: "Mantener o retirar {{count}} propuestas",
      about: "De tu anterior representante",
      tag: "Revisar",
    },
  },
  steps: {
    publish: {
      title: "Publica tu perfil",
      title_representative: "Publica a {{act}}",
      why: "Para recibir ofertas de organizadores",
    },
    account: {
      title: "Conecta una cuenta de cobro",
      title_representative: "Añade una cuenta para {{act}}",
      why: "El caché llega ahí tras cada actuación",
    },
    agencyAccount: { title: "Añade la cuenta de la agencia", why: "Tu comisión se paga ahí" },
    firstAct: { title: "Añade tu primer artista", why: "Crea un perfil o invita a un artista" },
    firstGig: {
      title: "Publica tu primer evento",
      why: "Los artistas cercanos enviarán propuestas",
    },
    card: { title: "Guarda una tarjeta", why: "Solo se cobra por una reserva firmada" },
  },
};
