const LOW_BATTERY_PERCENT = 20;
// The level fluctuates, so a warning is re-armed only well above the limit.
const RECOVERED_BATTERY_PERCENT = 30;

export const LOW_BATTERY_NOTIFICATION = {
  id: 'ring-battery-low',
  title: 'Charge your ring',
  body: 'Its battery is low. It stops measuring when it runs out.',
  data: { kind: 'ring_battery_low' },
  channel: 'reminders',
};

export const isBatteryLow = battery =>
  battery !== null &&
  !battery.isCharging &&
  battery.percent <= LOW_BATTERY_PERCENT;

// Stores a battery level, and notifies once per discharge when it is low.
export const recordBattery = async (battery, pairingStore, notifications) => {
  // Devices report an unknown level as 255, which the server would refuse along with its batch.
  if (battery.percent > 100) {
    return;
  }
  const wasNotified = pairingStore.getPairing()?.isLowBatteryNotified;
  const hasRecovered =
    battery.isCharging || battery.percent >= RECOVERED_BATTERY_PERCENT;
  const isLow = isBatteryLow(battery);
  await pairingStore.update({
    battery,
    isLowBatteryNotified: isLow || (wasNotified && !hasRecovered),
  });
  if (isLow && !wasNotified) {
    await notifications.display(LOW_BATTERY_NOTIFICATION);
  } else if (wasNotified && hasRecovered) {
    await notifications.cancel(LOW_BATTERY_NOTIFICATION.id);
  }
};
