export default {
  title: "Configura tu cuenta",
  step: "Paso {{position}} de {{steps}}",
  later: "Más tarde",
  canWait: "También puedes hacerlo después, en Pagos.",
  lastFourOnly: "Solo guardamos los cuatro últimos dígitos.",
  agencyName: "Nombre de la agencia",
  organizationName: "Nombre de la organización",
  role: {
    heading: "¿Qué te trae por aquí?",
    message: "Cada cuenta tiene un solo rol y no se puede cambiar después.",
    talent: "Actúo y quiero encontrar eventos y responder a ofertas.",
    representative: "Soy agente o mánager y consigo trabajo para varios artistas.",
    organizer: "Organizo eventos y quiero contratar artistas.",
  },
  details: {
    talent: {
      heading: "Háblanos de tu espectáculo",
      message:
        "Esto decide qué eventos ves. Tu perfil no sale en el directorio hasta que lo publiques.",
    },
    representative: {
      heading: "Pon nombre a tu agencia",
      message: "Los artistas y los organizadores ven este nombre.",
    },
    organizer: {
      heading: "¿Quién contrata?",
      message: "Los artistas ven este nombre en tus eventos, ofertas y contratos.",
    },
  },
  act: {
    stageName: "Nombre artístico",
    homeCity: "Ciudad base",
    radiusHint: "Los eventos más lejanos se ocultan.",
  },
  firstAct: {
    heading: "Añade tu primer artista",
    message: "En Cartera puedes añadir más o importar una hoja de cálculo.",
    invited: "Pasa este código al artista. Lo encontrarás de nuevo en Cartera.",
  },
  card: {
    title: "Guarda una tarjeta",
    why: "Solo se cobra cuando pagas una reserva firmada.",
    field: "Número de tarjeta",
    save: "Guardar tarjeta",
    saved: "Tarjeta guardada",
    testNumbers: "No se mueve dinero real.\n{{works}} paga.\n{{fails}} se rechaza.",
  },
  payoutAccount: {
    title: "Conecta una cuenta de cobro",
    why: "Aquí llegan los ingresos después de cada actuación.",
    field: "Número de cuenta",
    save: "Guardar cuenta",
    saved: "Cuenta de cobro guardada",
    testNumbers: "No se mueve dinero real.\n{{works}} cobra.\n{{fails}} falla.",
  },
  testPayments: {
    title: "Pagos de prueba",
    message: "No se mueve dinero real.",
    fillIn: "Rellenar",
  },
};
