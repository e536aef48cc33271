export default {
  errors: {
    already_bid: "Ya tienes una propuesta pendiente",
    bidding_closed: "Plazo cerrado",
    already_booked: "Este artista ya tiene una plaza en este evento.",
    amount_changed: "El importe es ahora {{amount, money}}. Revísalo antes de aceptar.",
    gig_changed:
      "Cambió la hora, el lugar o la moneda del evento. Revísalo antes de enviar tu propuesta.",
    gig_filled: "Todas las plazas de este evento están ocupadas.",
    gig_cancelled: "Este evento se canceló.",
    gig_has_bookings:
      "Este evento tiene reservas. Cancélalas antes de moverlo, cancelarlo o cambiar su moneda.",
    event_started: "El evento ya empezó.",
  },
  warnings: {
    overlap: "Este artista tiene otra reserva confirmada a esa hora.",
    overlap_talent: "Tienes otra reserva confirmada a esa hora.",
  },
  states: {
    gig: {
      open: "el evento está abierto",
      closed: "el plazo está cerrado",
      filled: "el evento está completo",
      cancelled: "el evento se canceló",
    },
    bid: {
      pending: "la propuesta está pendiente",
      accepted: "la propuesta se aceptó",
      declined: "la propuesta se rechazó",
      withdrawn: "la propuesta se retiró",
      expired: "la propuesta caducó",
    },
  },
  notifications: {
    bids: {
      placed: {
        title: "{{act}} propone {{amount, money}}",
        title_talent: "{{actor}} propuso {{amount, money}} en nombre de {{act}}",
        body: "{{title}}",
      },
      revised: {
        title: "{{act}} propone ahora {{amount, money}}",
        title_talent: "{{actor}} cambió la propuesta de {{act}} a {{amount, money}}",
        body: "{{title}}",
      },
      withdrawn: {
        title: "{{act}} retiró su propuesta",
        title_talent: "{{actor}} retiró la propuesta de {{act}}",
        body: "{{title}}",
      },
      accepted: {
        title: "{{actor}} aceptó la propuesta de {{act}}",
        body: "{{title}}, {{fee, money}}. Ya puedes revisar el contrato.",
      },
      declined: { title: "{{actor}} rechazó la propuesta de {{act}}", body: "{{title}}" },
      declined_with_note: {
        title: "{{actor}} rechazó la propuesta de {{act}}",
        body: "{{title}}: «{{note}}»",
      },
      filled: { title: "{{title}} está completo", body: "La última plaza fue para otro artista." },
      gig_changed: {
        title: "{{title}} ha cambiado",
        body: "Cambió la hora, el lugar o la moneda, y tu propuesta caducó. Puedes enviar otra.",
      },
      gig_cancelled: { title: "{{title}} se canceló", body: "Tu propuesta ha terminado." },
      gig_started: {
        title: "Tu propuesta caducó",
        body: "{{title}} empezó sin respuesta del organizador.",
      },
      reopened: {
        title: "{{title}} vuelve a estar abierto",
        body: "{{actor}} te invita a enviar otra propuesta antes del {{deadline, moment}}.",
      },
      waiting: {
        title_one: "Una propuesta espera tu respuesta",
        title_other: "{{count}} propuestas esperan tu respuesta",
        body: "{{title}}. Las que no respondas caducan el {{startAt, moment}}.",
      },
    },
  },
};
