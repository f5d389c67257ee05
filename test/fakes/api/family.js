import { v4 as createUuid } from 'uuid';
import { createPage } from '../createFakeApi';

export default api => {
  const { state } = api;
  state.shareGrants = [];
  state.sharedPatients = [];
  state.encouragements = [];

  api.get('/share-grants', () => createPage(state.shareGrants));
  api.post('/share-grants', ({ body }) => {
    const grant = {
      id: createUuid(),
      ownerId: state.profile.id,
      viewerId: null,
      viewerName: null,
      state: 'pending',
      invitedAt: new Date().toISOString(),
      acceptedAt: null,
      ...body,
    };
    state.shareGrants.unshift(grant);
    return grant;
  });
  api.get('/shared-patients', () => createPage(state.sharedPatients));
  api.get('/encouragements', () => createPage(state.encouragements));
  api.post('/shared-patients/<ownerId>/encouragements', ({ body }) => ({
    ...body,
    senderId: state.profile.id,
    senderName: state.profile.name,
    at: new Date().toISOString(),
  }));
};
