import { createPage } from '../createFakeApi';
import { FAKE_RING_DEVICE } from '../fakeRingService';

export default api => {
  api.state.devices = [];
  api.state.readings = [];

  api.get('/devices', () => createPage(api.state.devices));

  api.post('/devices', ({ body }) => {
    const device = {
      id: FAKE_RING_DEVICE.id,
      userId: api.state.profile.id,
      name: null,
      pairedAt: new Date().toISOString(),
      lastSyncAt: null,
      battery: null,
      ...body,
    };
    api.state.devices = [device];
    return device;
  });

  api.delete('/devices/<deviceId>', () => {
    api.state.devices = [];
  });

  api.post('/readings', ({ body }) => {
    api.state.readings.push(...body.readings);
    return {
      storedCount: body.readings.length,
      duplicateCount: 0,
      droppedCount: 0,
      alerts: [],
    };
  });
};
