export default {
  tabs: { offers: "Ofertas", bids: "Propuestas", counters: "Contraofertas" },
  noOffers: "No hay ofertas por responder",
  publish: {
    hint: "Los organizadores solo pueden enviar ofertas a un perfil publicado.",
    action: "Ir al perfil",
  },
  improve: {
    hint: "Las fotos, las grabaciones y el caché ayudan a elegir. Las ofertas llegan aquí.",
    action: "Ir al perfil",
  },
  roster: {
    hint: "Aquí llegan las ofertas para los artistas publicados de tu cartera.",
    action: "Abrir la cartera",
  },
  noCounters: "No hay contraofertas",
  noCountersHint: "Puedes responder a una oferta con tu propio importe, una vez. Síguela aquí.",
  seeOffers: "Ver ofertas",
};
