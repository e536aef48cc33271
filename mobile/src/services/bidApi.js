import { api } from "../lib/api";

export const bidApi = {
  mine: (params) => api.get("/bids", params),
  onGig: (gigId, params) => api.get(`/gigs/${gigId}/bids`, params),
  place: (gigId, bid) => api.post(`/gigs/${gigId}/bids`, bid),
  revise: (id, changes) => api.patch(`/bids/${id}`, changes),
  withdraw: (id) => api.post(`/bids/${id}/withdraw`),
  accept: ({ id, amount }) => api.post(`/bids/${id}/accept`, { amount }),
  decline: (id, reason) => api.post(`/bids/${id}/decline`, reason),
  shortlist: ({ id, shortlisted }) => api.put(`/bids/${id}/shortlist`, { shortlisted }),
};
