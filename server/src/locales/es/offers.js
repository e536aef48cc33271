export default {
  errors: {
    already_countered:
      "Solo se permite una contraoferta, y ya se hizo. El organizador puede aceptarla o rechazarla.",
    counter_stands:
      "Una contraoferta se mantiene hasta que se responde o caduca. Solo el titular del perfil puede retirar una que hizo un antiguo representante.",
    takes_no_offers: "Este artista no acepta ofertas por ahora.",
    gig_over: "Este evento ya terminó.",
  },
  validation: {
    sameAsOffer: "Es lo que te ofrecen. Acepta la oferta o pide otro importe.",
    gigCurrency: "Las ofertas para este evento van en {{currency}}.",
  },
  states: {
    offer: {
      sent: "la oferta espera la respuesta del artista",
      countered: "la contraoferta espera la respuesta del organizador",
      accepted: "la oferta se aceptó",
      declined: "la oferta se rechazó",
      withdrawn: "la oferta se retiró",
      expired: "la oferta caducó",
    },
  },
  notifications: {
    offers: {
      sent: {
        title: "{{actor}} ofrece {{amount, money}} a {{act}}",
        body: "{{title}}. Responde antes del {{expiresAt, moment}}.",
      },
      countered: {
        title: "{{act}} contraoferta {{amount, money}}",
        title_talent: "{{actor}} contraofertó {{amount, money}} en nombre de {{act}}",
        body: "{{title}}. Responde antes del {{expiresAt, moment}}.",
        body_talent: "{{title}}",
      },
      accepted: {
        title: "{{act}} aceptó tu oferta",
        title_talent: "{{actor}} aceptó {{fee, money}} en nombre de {{act}}",
        body: "{{title}}, {{fee, money}}. Ya puedes revisar el contrato.",
      },
      declined: {
        title: "{{act}} rechazó tu oferta",
        title_talent: "{{actor}} rechazó una oferta para {{act}}",
        body: "{{title}}",
      },
      declined_with_note: {
        title: "{{act}} rechazó tu oferta",
        title_talent: "{{actor}} rechazó una oferta para {{act}}",
        body: "{{title}}: «{{note}}»",
      },
      counter_declined: {
        title: "{{actor}} rechazó la contraoferta de {{act}}",
        body: "{{title}}",
      },
      counter_declined_with_note: {
        title: "{{actor}} rechazó la contraoferta de {{act}}",
        body: "{{title}}: «{{note}}»",
      },
      withdrawn: { title: "{{actor}} retiró su oferta a {{act}}", body: "{{title}}" },
      counter_withdrawn: {
        title: "{{act}} retiró su contraoferta",
        body: "{{title}}. La oferta ha terminado.",
      },
      expiring: {
        title: "Una oferta de {{amount, money}} para {{act}} caduca pronto",
        title_organizer: "La contraoferta de {{amount, money}} de {{act}} caduca pronto",
        body: "{{title}}. Responde antes del {{expiresAt, moment}}.",
      },
      timed_out: { title: "La oferta a {{act}} caducó", body: "{{title}}: se acabó el plazo." },
      filled: {
        title: "La oferta a {{act}} ha terminado",
        body: "{{title}} está completo: no quedan plazas.",
      },
      gig_changed: {
        title: "La oferta a {{act}} ha terminado",
        body: "{{title}} cambió de hora, lugar o moneda.",
      },
      gig_cancelled: { title: "La oferta a {{act}} ha terminado", body: "{{title}} se canceló." },
      already_booked: {
        title: "La oferta a {{act}} ha terminado",
        body: "{{act}} ya tiene una reserva para {{title}}.",
      },
      act_left: {
        title: "La oferta a {{act}} ha terminado",
        body: "{{title}}: el artista ya no acepta reservas.",
      },
      organizer_left: {
        title: "La oferta a {{act}} ha terminado",
        body: "{{title}}: el organizador cerró su cuenta.",
      },
    },
  },
};
