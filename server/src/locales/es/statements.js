export default {
  errors: {
    statement_too_long:
      "Este extracto supera las {{max, number}} líneas. Elige un periodo más corto o un solo artista.",
  },
  validation: { timeZone: "Usa una zona horaria como Europe/Madrid." },
  statements: {
    columns: {
      settled: "Liquidado",
      eventDay: "Fecha del evento",
      act: "Artista",
      event: "Evento",
      organizer: "Organizador",
      currency: "Moneda",
      gross: "Bruto",
      rate: "% de comisión",
      commission: "Comisión",
      net: "Neto",
      inEscrow: "En depósito",
      status: "Estado",
      booking: "Reserva",
    },
    status: {
      in_escrow: "En depósito",
      pending: "Pendiente",
      in_transit: "En camino",
      paid: "Pagado",
      failed: "Fallido",
    },
  },
};
