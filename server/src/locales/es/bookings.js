export default {
  errors: {
    contract_changed: "El contrato cambió desde que lo abriste. Lee primero la nueva versión.",
    already_signed: "Tu parte ya firmó esta versión.",
    event_not_started: "El evento aún no ha empezado.",
    too_late_to_cancel: "El evento ya empezó y no se puede cancelar. Informa de un problema.",
    already_completed: "Esta reserva se completó y su dinero está liberado. Pide ayuda a soporte.",
    quote_changed:
      "Si cancelas ahora, el reembolso es de {{refund, money}}. Confirma de nuevo para seguir.",
  },
  states: {
    booking: {
      draft: "el contrato aún no se ha enviado",
      awaiting_signatures: "el contrato espera las firmas",
      awaiting_payment: "la reserva espera el pago",
      confirmed: "la reserva está pagada y sus condiciones son definitivas",
      disputed: "soporte tiene retenida la reserva",
      performed: "la reserva está realizada y liquidada",
      paid_out: "la reserva ya se cobró",
      cancelled: "la reserva se canceló",
    },
  },
  notifications: {
    bookings: {
      sent: {
        title: "Contrato listo para firmar",
        body: "{{actor}} envió el contrato de {{title}}.",
      },
      edited: {
        title: "El contrato cambió",
        body: "{{actor}} creó la versión {{version}} del contrato de {{title}}. Ambas partes deben firmarla.",
      },
      signed: {
        title: "{{actor}} firmó el contrato",
        body: "{{title}}, {{act}}, versión {{version}}.",
      },
      fully_signed: {
        title: "{{actor}} firmó el contrato",
        body: "Ambas partes firmaron el contrato de {{title}}. Ahora paga el organizador.",
        body_organizer: "Paga {{total, money}} ({{number}}) para confirmar a {{act}} en {{title}}.",
      },
      performed: {
        title: "Actuación confirmada",
        body: "{{actor}} confirmó {{title}}. El caché queda liberado.",
      },
      completed: {
        title: "{{title}} se completó",
        body: "Nadie informó de un problema, así que se libera el caché de {{act}}.",
      },
      cancelled: {
        title: "{{actor}} canceló la reserva",
        body: "{{title}}, {{act}}. No se había pagado nada.",
      },
      cancelled_paid: {
        title: "{{actor}} canceló la reserva",
        body: "{{title}}: {{award, money}} son para {{act}} y {{refund, money}} vuelven al organizador.",
        body_organizer: "{{title}}: se te reembolsan {{refund, money}}.",
      },
      lapsed: {
        title: "Reserva cancelada",
        body: "{{title}} con {{act}} no se pagó antes de empezar.",
      },
      abandoned: {
        title: "Reserva cancelada",
        body: "{{title}} se anula porque se cerró una cuenta. No se había pagado nada.",
      },
      disputed: {
        title: "{{title}} está retenida",
        body: "{{actor}} planteó un problema. El dinero sigue en depósito hasta que soporte decida.",
      },
      resolved: {
        title: "Soporte resolvió {{title}}",
        body: "{{award, money}} son para {{act}} y {{refund, money}} vuelven al organizador.",
      },
      sign_reminder: {
        title: "{{title}} sigue sin firmar",
        body: "Se cancela si no se firma y se paga antes del {{startAt, moment}}.",
      },
      pay_reminder: {
        title: "{{title}} sigue sin pagar",
        body: "Se cancela si no se paga antes del {{startAt, moment}}.",
      },
      upcoming: { title: "Se acerca {{title}}", body: "{{act}}, {{startAt, moment}}." },
      confirm_reminder: {
        title: "¿Qué tal fue {{title}}?",
        body: "El caché se libera el {{completesAt, moment}} si nadie informa de un problema.",
        body_organizer:
          "Confirma la actuación de {{act}} o informa de un problema antes del {{completesAt, moment}}.",
      },
    },
  },
};
