export default {
  errors: {
    code_not_valid:
      "Este código no funciona. Puede estar mal escrito, usado, revocado o tener más de 7 días. Pide uno nuevo.",
    code_for_talent: "Este código es para un artista. Envíaselo a quien va dirigido.",
    profile_first: "Es una invitación a una cartera. Crea primero tu perfil y luego acéptala.",
    already_has_act:
      "Este código entrega un perfil y tú ya tienes uno. Pide a la agencia una invitación.",
    already_represented: "Ya tienes representante. Déjalo antes de unirte a otro.",
    already_claimed: "Este artista ya tiene titular.",
    rate_changed: "La comisión ha cambiado. Revísala antes de responder.",
    act_has_bookings:
      "Este artista tiene reservas en curso. Termínalas o cancélalas, o entrega el perfil con un código de traspaso.",
    act_is_owed_money:
      "A este artista aún se le debe dinero. Ponle antes una cuenta de cobro que funcione.",
  },
  notifications: {
    roster: {
      joined: { title: "{{act}} se unió a tu cartera", body: "Ya puedes actuar en su nombre." },
      claimed: {
        title: "{{act}} ya es titular de su perfil",
        body: "Sigues siendo su representante. Sus cobros esperan a que confirme la cuenta.",
      },
      left: {
        title: "{{act}} dejó tu cartera",
        body: "Conservas tu comisión por los acuerdos ya hechos.",
      },
      removed: {
        title: "{{actor}} ya no representa a {{act}}",
        body: "El artista decide si mantiene o retira las propuestas y contraofertas pendientes.",
      },
      rate_proposed: {
        title: "{{actor}} pide una comisión del {{commissionPct, number}}%",
        body: "Se aplicará a los nuevos acuerdos una vez aprobada.",
      },
      rate_changed: {
        title: "{{actor}} fijó la comisión en el {{commissionPct, number}}%",
        body: "Se aplica a los nuevos acuerdos.",
      },
      rate_approved: {
        title: "{{act}} aprobó la comisión del {{commissionPct, number}}%",
        body: "Se aplica a los nuevos acuerdos.",
      },
      rate_rejected: {
        title: "{{act}} rechazó la comisión del {{commissionPct, number}}%",
        body: "La comisión no cambia.",
      },
      profile_changed: { title: "{{actor}} cambió el perfil", body: "{{act}}" },
      availability_changed: { title: "{{actor}} cambió los días bloqueados", body: "{{act}}" },
      account_changed: { title: "{{actor}} guardó la cuenta de cobro", body: "{{act}}" },
    },
  },
};
