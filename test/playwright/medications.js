/** Sets the page's clock to `time` ('HH:mm') of today, from where it keeps running. */
export const setClock = (page, time) =>
  page.clock.setSystemTime(
    `${new Date().toISOString().slice(0, 10)}T${time}:00Z`,
  );

export const listDoseReminders = async app =>
  (await app.getFakeState('notifications')).scheduled.filter(
    ({ data }) => data.kind === 'dose',
  );

/** Takes the paid orders of `account` through packing, shipping and delivery. */
export const deliverOrders = async (server, account) => {
  for (let stepIndex = 0; stepIndex < 3; stepIndex += 1) {
    await server.post('/dev/care-team/advance_orders', {
      userId: account.profile.id,
    });
  }
};
