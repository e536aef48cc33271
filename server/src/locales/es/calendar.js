export default {
  validation: { periodTooLong: "Elige un periodo de {{max}} días como máximo." },
  calendar: {
    confirmed: "{{stageName}}: {{title}}",
    booking: "{{stageName}}: {{title}} (sin confirmar)",
    offer: "{{stageName}}: {{title}} (oferta)",
    bid: "{{stageName}}: {{title}} (propuesta)",
    blocked: "{{stageName}}: no disponible",
    clash: "¡Conflicto! {{summary}}",
  },
};
