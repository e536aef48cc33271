export default {
  errors: {
    email_taken: "Ya existe una cuenta con este correo.",
    wrong_credentials: "El correo y la contraseña no coinciden.",
    onboarding_needed: "Primero elige un rol.",
    already_onboarded: "Esta cuenta ya tiene un rol.",
    mail_off: "Este servidor tiene el correo desactivado.",
    provider_unavailable: "El proveedor de acceso no responde. Inténtalo en un momento.",
    social_sign_in_failed: "El inicio de sesión se canceló o tardó demasiado. Empieza de nuevo.",
    provider_gave_no_address: "El proveedor no compartió un correo electrónico.",
    address_not_proved:
      "Ya existe una cuenta con este correo. Solo se puede vincular cuando la dirección esté verificada aquí y en el proveedor. Inicia sesión como lo hacías antes.",
    has_confirmed_bookings:
      "Tienes una reserva confirmada o en disputa. Primero debe completarse o cancelarse.",
    has_unsettled_money: "Tienes cobros pendientes. Revisa tu cuenta en Pagos.",
    already_deleted: "Esta cuenta ya se eliminó.",
  },
  validation: { wrongCode: "El código es incorrecto o ha caducado. Revísalo o pide otro." },
  erased: { user: "Usuario eliminado", act: "Artista eliminado", event: "Evento retirado" },
  accountMail: {
    verify: {
      subject: "Verifica tu correo de Talent Booking",
      text: "Tu código es {{code}}.\n\nEscríbelo en Ajustes, dentro de la aplicación, antes de {{minutes}} minutos.\n\nSi no abriste una cuenta, ignora este mensaje.",
    },
    reset: {
      subject: "Restablece tu contraseña de Talent Booking",
      text: "Tu código es {{code}}.\n\nEscríbelo en la aplicación antes de {{minutes}} minutos para elegir otra contraseña. No lo compartas.\n\nSi no lo pediste, ignora este mensaje: tu contraseña no ha cambiado.",
    },
  },
};
