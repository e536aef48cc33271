export default {
  unread: "{{number}} sin leer",
  allRead: "Todo leído",
  new: "Sin leer",
  markAll: "Marcar todo como leído",
  none: "Aún no hay notificaciones",
  noneHint: "Aquí te avisamos de propuestas, ofertas, contratos y pagos en cuanto ocurren.",
};
