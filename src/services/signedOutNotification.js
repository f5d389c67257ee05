const NOTIFICATION = {
  id: 'signed-out',
  title: 'You’ve been signed out of Ringwell',
  body: 'Readings, alerts and medicine reminders have stopped. Sign in again to continue them.',
  channel: 'reminders',
  data: { kind: 'signed_out' },
};

/**
 * Notifies after a 401, which ends uploads and reminders without any action of the user.
 * @returns {import('./session').AccountHandler}
 */
export const createSignedOutNotifier = notifications => ({
  start: () => notifications.cancel(NOTIFICATION.id),
  expire: () => notifications.display(NOTIFICATION),
});
