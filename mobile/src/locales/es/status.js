export default {
  gig: {
    open: "Abierto",
    closed: "Plazo cerrado",
    filled: "Completo",
    cancelled: "Cancelado",
  },
  bid: {
    pending: "Pendiente",
    accepted: "Aceptada",
    declined: "Rechazada",
    withdrawn: "Retirada",
    expired: "Vencida",
  },
  offer: {
    sent: "Pendiente",
    countered: "Contraoferta",
    accepted: "Aceptada",
    declined: "Rechazada",
    withdrawn: "Retirada",
    expired: "Vencida",
  },
  booking: {
    draft: "Borrador",
    awaiting_signatures: "Por firmar",
    awaiting_payment: "Por pagar",
    confirmed: "Confirmada",
    performed: "Realizada",
    paid_out: "Liquidada",
    cancelled: "Cancelada",
    disputed: "En disputa",
  },
  invoice: {
    open: "Pendiente",
    paid: "Pagada",
    refunded: "Reembolsada",
    void: "Anulada",
  },
  payout: {
    pending: "Pendiente",
    in_transit: "En camino",
    paid: "Pagado",
    failed: "Fallido",
  },
  link: {
    invited: "Invitado",
    active: "Activo",
    removed: "Retirado",
  },
  profile: {
    published: "Publicado",
    unpublished: "Sin publicar",
  },
};
