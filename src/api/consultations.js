/** @import {Consultation, ConsultationInput, ConsultationSummaryPage} from './schema' */
import { withIdempotencyKey } from './payments';

export const getConsultationThreadPath = consultationId =>
  `/consultations/${consultationId}/messages`;

/** @returns {Promise<ConsultationSummaryPage>} */
export const fetchConsultations = async (http, { isOngoing, cursor }) =>
  (await http.get('/consultations', { params: { isOngoing, cursor } })).data;

/** @returns {Promise<Consultation>} */
export const fetchConsultation = async (http, consultationId) =>
  (await http.get(`/consultations/${consultationId}`)).data;

/**
 * @param {ConsultationInput} body
 * @returns {Promise<Consultation>}
 */
export const createConsultation = async (http, body, key) =>
  (await http.post('/consultations', body, withIdempotencyKey(key))).data;

/** @returns {Promise<Consultation>} */
export const cancelConsultation = async (http, consultationId) =>
  (await http.post(`/consultations/${consultationId}/cancel`)).data;

/** @returns {Promise<Consultation>} */
export const closeConsultation = async (http, consultationId) =>
  (await http.post(`/consultations/${consultationId}/close`)).data;

export const markConsultationRead = (http, consultationId) =>
  http.post(`/consultations/${consultationId}/read`);
