export default {
  ask: "Preguntar a soporte",
  none: "¿En qué podemos ayudarte?",
  whatFor:
    "Pregunta por una reserva, un pago o cómo funciona algo. Tus conversaciones se guardan aquí.",
  howItWorks: "Te avisaremos cuando haya una respuesta.",
  attached: "Se adjunta esta reserva, con su contrato y su historial.",
  question: "Tu pregunta",
  send: "Enviar",
  status: { waiting: "En espera", answered: "Respondida", closed: "Cerrada" },
  next: {
    waiting: "Soporte ya tiene tu mensaje. Te avisaremos de la respuesta.",
    answered: "Vuelve a escribir si necesitas algo más.",
    closed: "Esta conversación está cerrada. Si escribes, se reabre.",
  },
};
