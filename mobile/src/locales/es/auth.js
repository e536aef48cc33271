export default {
  name: "Tu nombre",
  email: "Correo electrónico",
  password: "Contraseña",
  passwordHint: "Al menos 8 caracteres.",
  code: "Código",
  sendAgain: "Enviar otro código",
  otherLanguage: { name: "English", code: "en" },
  welcome: {
    headline: "Contrata talento.\nSube al escenario.",
    message:
      "Artistas, agentes y organizadores acuerdan el caché, firman y cobran en un solo lugar.",
  },
  points: {
    match: { title: "Eventos a tu medida", detail: "Ordenados por categoría, distancia y caché." },
    sign: { title: "Condiciones claras", detail: "Un contrato, firmado por ambas partes." },
    pay: { title: "Pago garantizado", detail: "Queda en depósito hasta después de actuar." },
  },
  demo: {
    label: "Explora con datos de ejemplo",
    talent: { title: "Probar como artista", detail: "Busca eventos, propón y cobra." },
    representative: {
      title: "Probar como representante",
      detail: "Lleva la cartera de una agencia.",
    },
    organizer: { title: "Probar como organizador", detail: "Publica eventos y contrata." },
  },
  signIn: {
    title: "Iniciar sesión",
    subtitle: "Hola de nuevo",
    action: "Iniciar sesión",
    newHere: "¿Primera vez? Crea una cuenta",
  },
  signUp: {
    title: "Crea tu cuenta",
    subtitle: "Después eliges tu rol",
    action: "Crear cuenta",
    haveAccount: "¿Ya tienes cuenta? Inicia sesión",
  },
  social: {
    continueWith: "Continuar con {{name}}",
    failed: "No se inició la sesión",
    otherWay: "Volver al inicio",
  },
  reset: {
    link: "¿Olvidaste tu contraseña?",
    mailOff: "Este servidor tiene el correo desactivado: no se puede restablecer la contraseña.",
    title: "Restablecer la contraseña",
    hint: "Te enviaremos un código por correo.",
    send: "Enviar código",
    sent: "Revisa tu correo",
    sentTo: "Si {{sentTo}} tiene una cuenta, el código está en camino.",
    newPassword: "Nueva contraseña",
    action: "Guardar contraseña",
    done: "Contraseña cambiada",
  },
};
