import { api } from "../lib/api";

export const offerApi = {
  list: (params) => api.get("/offers", params),
  counts: (params) => api.get("/offers/counts", params),
  get: (id) => api.get(`/offers/${id}`),
  send: (offer) => api.post("/offers", offer),
  accept: (id, amount) => api.post(`/offers/${id}/accept`, { amount }),
  counter: (id, counter) => api.post(`/offers/${id}/counter`, counter),
  decline: (id, answer) => api.post(`/offers/${id}/decline`, answer),
  withdraw: (id) => api.post(`/offers/${id}/withdraw`),
  withdrawCounter: (id) => api.post(`/offers/${id}/withdraw-counter`),
};
