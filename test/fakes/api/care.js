import { randomUUID } from 'node:crypto';
import { abort, createPage } from '../createFakeApi';

export const buildImage = () => {
  const id = randomUUID();
  return {
    id,
    url: `https://api.test/images/${id}/full`,
    thumbnailUrl: `https://api.test/images/${id}/thumbnail`,
    width: 800,
    height: 600,
  };
};

export const buildManagerMessage = overrides => ({
  id: randomUUID(),
  sender: 'patient',
  text: 'Hello',
  image: null,
  imageUrl: null,
  staffMember: null,
  replyKind: null,
  alert: null,
  at: new Date().toISOString(),
  ...overrides,
});

export const buildRecord = ({
  images = [buildImage()],
  ...overrides
} = {}) => ({
  id: randomUUID(),
  type: 'lab',
  date: '2026-03-02',
  title: null,
  images,
  imageUrls: images.map(image => image.url),
  staffSummary: null,
  summarizedAt: null,
  createdAt: '2026-03-02T10:00:00Z',
  ...overrides,
});

export const buildFollowUp = overrides => ({
  id: randomUUID(),
  kind: 'call',
  state: 'planned',
  dueAt: new Date(Date.now() + 24 * 60 * 60_000).toISOString(),
  title: 'Follow-up call',
  body: '',
  outcome: null,
  completedAt: null,
  ...overrides,
});

const getById = (items, id) =>
  items.find(item => item.id === id) ??
  abort(404, 'not_found', 'We could not find that.');

/** Stores the message of a POST in `state.managerMessages`, newest first and once per id. */
export const storeManagerMessage = (state, { id, text, imageId }) => {
  if (!state.managerMessages.some(message => message.id === id)) {
    const image = imageId ? getById(state.images, imageId) : null;
    state.managerMessages.unshift(buildManagerMessage({ id, text, image }));
  }
  return getById(state.managerMessages, id);
};

export default api => {
  const { state } = api;
  Object.assign(state, {
    images: [],
    managerMessages: [],
    chatStatus: { unreadCount: 0, isStaffOnDuty: true, replyDueAt: null },
    records: [],
    followUps: [],
  });

  api.post('/images', () => {
    state.images.push(buildImage());
    return state.images.at(-1);
  });
  api.get('/images/<imageId>', ({ params }) =>
    getById(state.images, params.imageId),
  );

  api.get('/manager-messages', () => createPage(state.managerMessages));
  api.post('/manager-messages', ({ body }) => storeManagerMessage(state, body));
  api.get('/manager-chat', () => state.chatStatus);
  api.post('/manager-chat/read', () =>
    Object.assign(state.chatStatus, { unreadCount: 0 }),
  );

  api.get('/records', ({ query }) =>
    createPage(
      state.records.filter(({ type }) => !query.type || type === query.type),
    ),
  );
  api.post('/records', ({ body: { imageIds, title, ...fields } }) => {
    const images = imageIds.map(imageId => getById(state.images, imageId));
    state.records.unshift(
      buildRecord({ ...fields, title: title || null, images }),
    );
    return state.records[0];
  });
  api.get('/records/<recordId>', ({ params }) =>
    getById(state.records, params.recordId),
  );
  api.delete('/records/<recordId>', ({ params }) => {
    state.records = state.records.filter(({ id }) => id !== params.recordId);
  });

  api.get('/follow-ups', ({ query }) =>
    createPage(
      state.followUps.filter(
        item => (item.state === 'planned') === query.isPlanned,
      ),
    ),
  );
  api.get('/follow-ups/<followUpId>', ({ params }) =>
    getById(state.followUps, params.followUpId),
  );
  api.post('/follow-ups/<followUpId>/read', ({ params }) =>
    Object.assign(getById(state.followUps, params.followUpId), {
      state: 'done',
    }),
  );
};
