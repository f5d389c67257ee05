export const postReadings = async (http, batch, { signal } = {}) =>
  (await http.post('/readings', batch, { signal })).data;
