export default {
  contract: {
    headings: {
      parties: "Las partes",
      performance: "La actuación",
      setTimes: "Horario de los pases",
      fee: "Caché y pago",
      cancellation: "Cancelación",
      problems: "Si algo sale mal",
      rider: "Lo que necesita el artista",
      clauses: "Otras condiciones",
    },
    parties:
      "{{organizer}} (el organizador) contrata a {{act}} (el artista) en las condiciones siguientes.",
    performance:
      "El artista actúa en {{title}}, en {{venue}}, {{city}}. El evento dura desde el {{start}} hasta el {{end}}.",
    fee: "El caché es de {{fee}} ({{currency}}). El organizador paga además la tarifa de la plataforma, un {{platformPct}} % ({{platform}}), lo que suma {{total}}.",
    deposit:
      "Del caché, {{deposit}} ({{depositPct}} %) son el anticipo y {{balance}} el resto. Ambos se abonan juntos, en un solo pago.",
    escrow:
      "El organizador paga antes de que empiece el evento; si no, la reserva se cancela. El dinero queda en depósito. Se entrega al artista cuando el organizador confirma la actuación, o el {{completion}} si nadie ha informado de un problema.",
    organizerCancels:
      "Hasta el {{freeUntil}}, {{hours}} horas antes del inicio, el organizador puede cancelar con reembolso completo. Después, el artista recibe el {{cancelFeePct}} % del caché, {{cancelFee}}, y se reembolsa el resto. La plataforma solo conserva su tarifa si el artista recibe el caché entero.",
    organizerCancelsFree:
      "El organizador puede cancelar con reembolso completo en cualquier momento antes del inicio.",
    actCancels:
      "Si cancela el artista, no recibe nada y al organizador se le reembolsa todo. Cancelar antes del pago no cuesta nada. Una vez empezado el evento, ninguna parte puede cancelar.",
    problems:
      "Desde el inicio del evento hasta que se libera el dinero, cualquiera de las partes puede informar de un problema. El dinero sigue entonces en depósito hasta que soporte decida qué parte del caché recibe el artista, y se reembolsa el resto.",
  },
};
