/** @import {FollowUp, FollowUpPage} from './schema' */

const PLANNED_PAGE_SIZE = 100;

/** @returns {Promise<FollowUpPage>} Soonest first. */
export const fetchPlannedFollowUps = async http => {
  const params = { isPlanned: true, limit: PLANNED_PAGE_SIZE };
  return (await http.get('/follow-ups', { params })).data;
};

/** @returns {Promise<FollowUpPage>} Done and missed items, latest first. */
export const fetchPastFollowUps = async (http, cursor) =>
  (await http.get('/follow-ups', { params: { isPlanned: false, cursor } }))
    .data;

/** @returns {Promise<FollowUp>} */
export const fetchFollowUp = async (http, followUpId) =>
  (await http.get(`/follow-ups/${followUpId}`)).data;

/** @returns {Promise<FollowUp>} */
export const markArticleRead = async (http, followUpId) =>
  (await http.post(`/follow-ups/${followUpId}/read`)).data;
