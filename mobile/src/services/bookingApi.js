import { api } from "../lib/api";

export const bookingApi = {
  list: (filters) => api.get("/bookings", filters),
  get: (id) => api.get(`/bookings/${id}`),
  contractVersion: (id, version) => api.get(`/bookings/${id}/contracts/${version}`),
  editContract: (id, changes) => api.patch(`/bookings/${id}/contract`, changes),
  send: (id) => api.post(`/bookings/${id}/send`),
  sign: (id, signature) => api.post(`/bookings/${id}/sign`, signature),
  pay: (id, payment) => api.post(`/bookings/${id}/pay`, payment),
  confirmPerformed: (id) => api.post(`/bookings/${id}/confirm-performed`),
  cancellationQuote: (id) => api.get(`/bookings/${id}/cancellation-quote`),
  cancel: (id, cancellation) => api.post(`/bookings/${id}/cancel`, cancellation),
  dispute: (id, report) => api.post(`/bookings/${id}/dispute`, report),
  savedTerms: () => api.get("/me/contract-terms"),
  saveTerms: (terms) => api.put("/me/contract-terms", terms),
};
