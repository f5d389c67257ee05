/** @import {Encouragement, EncouragementPage, ShareGrant, ShareGrantPage, SharedPatient} from './schema' */

/** @returns {Promise<ShareGrantPage>} */
export const fetchShareGrants = async (http, cursor) =>
  (await http.get('/share-grants', { params: { cursor } })).data;

/** @returns {Promise<ShareGrant>} */
export const createShareGrant = async (http, { viewerPhone, scopes }) =>
  (await http.post('/share-grants', { viewerPhone, scopes })).data;

/** @returns {Promise<ShareGrant>} */
export const updateShareGrant = async (http, { grantId, scopes }) =>
  (await http.patch(`/share-grants/${grantId}`, { scopes })).data;

export const revokeShareGrant = (http, grantId) =>
  http.delete(`/share-grants/${grantId}`);

/** @returns {Promise<SharedPatient[]>} */
export const fetchSharedPatients = async http =>
  (await http.get('/shared-patients')).data.items;

export const leaveSharedPatient = (http, ownerId) =>
  http.delete(`/shared-patients/${ownerId}`);

/** @returns {Promise<EncouragementPage>} */
export const fetchEncouragements = async (http, cursor) =>
  (await http.get('/encouragements', { params: { cursor } })).data;

/** @returns {Promise<Encouragement>} */
export const sendEncouragement = async (http, { ownerId, id, text }) =>
  (await http.post(`/shared-patients/${ownerId}/encouragements`, { id, text }))
    .data;
