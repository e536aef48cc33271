export default {
  errors: {
    card_declined: "Tu tarjeta fue rechazada. Vuelve a intentarlo o usa otra.",
    card_declined_because: "Tu tarjeta fue rechazada: {{reason}}",
    payment_in_progress:
      "Aún se está confirmando un pago de esta reserva. No se cobrará dos veces.",
    invoice_changed: "La factura cambió. Revisa la nueva antes de pagar.",
    account_changed: "Esa ya no es la cuenta que espera tu respuesta.",
    too_many_cards: "Elimina una tarjeta antes de añadir otra.",
    gateway_unavailable: "El servicio de pagos no responde. Vuelve a intentarlo.",
  },
  validation: {
    numberNotForTests:
      "Pagos de prueba: usa 4242 4242 4242 4242, o 4000 0000 0000 0002 para ver un rechazo.",
    accountNumberNotForTests:
      "Pagos de prueba: usa 000123456789, o 000111111116 para ver un cobro fallido.",
    numberRefused: "Este número no fue aceptado. Revísalo y vuelve a intentarlo.",
  },
  notifications: {
    payments: {
      secured: {
        title: "Reserva confirmada: {{title}}",
        body: "{{fee, money}} para {{act}} quedan en depósito.",
      },
      declined: { title: "Tu tarjeta fue rechazada", body: "{{title}} sigue pendiente de pago." },
      net_paid: { title: "Cobro de {{amount, money}} enviado", body: "{{act}}, {{title}}." },
      commission_paid: {
        title: "Comisión de {{amount, money}} enviada",
        body: "{{act}}, {{title}}.",
      },
      refund_paid: { title: "Reembolso de {{amount, money}} enviado", body: "{{title}}, {{act}}." },
      refund_delayed: {
        title: "Tu reembolso se retrasa",
        body: "Seguiremos intentando devolverte {{amount, money}} de {{title}}.",
      },
      account_needed: {
        title: "Te esperan {{amount, money}}",
        body: "Añade o confirma una cuenta de cobro para cobrar {{title}}.",
      },
      failed: {
        title: "Falló un cobro de {{amount, money}}",
        body: "Corrige la cuenta de cobro y lo enviaremos de nuevo. {{act}}, {{title}}.",
      },
      account_proposed: {
        title: "¿Apruebas una nueva cuenta de cobro?",
        body: "{{actor}} quiere que tus cobros vayan a la cuenta terminada en {{last4}}.",
      },
      account_approved: {
        title: "Cuenta de cobro aprobada",
        body: "{{act}} cobra ahora en la cuenta terminada en {{last4}}.",
      },
      account_rejected: {
        title: "Cuenta de cobro rechazada",
        body: "{{act}} no aprobó la cuenta terminada en {{last4}}.",
      },
    },
  },
};
