export const BLUETOOTH_USES = [
  {
    icon: 'circle-double',
    title: 'To find your ring',
    message: 'Ringwell looks only for rings and health monitors.',
  },
  {
    icon: 'sync',
    title: 'To fetch your readings',
    message: 'They arrive by themselves whenever the ring is near.',
  },
];

export const RING_HELP_STEPS = [
  {
    icon: 'battery-charging',
    title: 'Wake it up',
    message:
      'Put the ring on its charger until it lights up, then take it off.',
  },
  {
    icon: 'cellphone-wireless',
    title: 'Bring it close',
    message: 'Hold the ring next to your phone.',
  },
  {
    icon: 'close-box-outline',
    title: 'Close other ring apps',
    message:
      'A ring talks to one app at a time. Close QRing here and on any other phone.',
  },
  {
    icon: 'timer-sand',
    title: 'Give it a minute',
    message:
      'A ring can stay hidden for a minute after another app has used it.',
  },
];

const COME_BACK_STEP = {
  icon: 'arrow-u-left-top',
  title: 'Come back',
  message: 'We’ll start looking for your ring.',
};

const listSettingsSteps = settingName => [
  {
    icon: 'cog-outline',
    title: 'Open your phone’s Settings',
    message: 'Leave Ringwell and tap the cog wheel among your apps.',
  },
  {
    icon: 'toggle-switch-outline',
    title: `Turn on ${settingName}`,
    message: `Tap ${settingName}, then its switch.`,
  },
  COME_BACK_STEP,
];

/** Why pairing failed, by RingError code. */
export const PAIRING_PROBLEMS = {
  permissionDenied: {
    icon: 'bluetooth-off',
    title: 'Ringwell needs Bluetooth',
    message:
      'Your ring sends its readings over Bluetooth, so it can’t be paired without it.',
    tips: [
      {
        icon: 'cog-outline',
        title: 'Open Settings',
        message: 'The button below takes you there.',
      },
      {
        icon: 'toggle-switch-outline',
        title: 'Allow Bluetooth',
        message: 'It may be called Nearby devices or Location.',
      },
      COME_BACK_STEP,
    ],
  },
  bluetoothOff: {
    icon: 'bluetooth-off',
    title: 'Bluetooth is off',
    message: 'Your ring needs it to send its readings.',
    tips: listSettingsSteps('Bluetooth'),
  },
  locationOff: {
    icon: 'map-marker-off-outline',
    title: 'Location is off',
    message:
      'This phone can only find Bluetooth devices while Location is on. Ringwell never uses your location.',
    tips: listSettingsSteps('Location'),
  },
  bluetoothUnsupported: {
    icon: 'cellphone-off',
    title: 'This phone can’t connect to a ring',
    message:
      'It doesn’t have the kind of Bluetooth that rings use. You can still use the rest of Ringwell.',
  },
  scanFailed: {
    icon: 'bluetooth-off',
    title: 'We couldn’t look for rings',
    message: 'Turn Bluetooth off and on again, then retry.',
  },
  unsupportedRing: {
    icon: 'help-circle-outline',
    title: 'This ring isn’t supported',
    message: 'Ringwell works with these devices.',
    tips: [
      {
        icon: 'circle-double',
        title: 'Colmi rings that use the QRing app',
        message: 'Such as the R02, R06, R09 and R10.',
      },
      {
        icon: 'heart-pulse',
        title: 'Standard Bluetooth monitors',
        message: 'Heart rate monitors and pulse oximeters.',
      },
    ],
  },
  connectionFailed: {
    icon: 'link-variant-off',
    title: 'We couldn’t connect',
    message: 'Try these steps, then retry.',
    tips: RING_HELP_STEPS,
  },
};

/** The label of each RingStatus in which a ring is shown, with advice when it cannot sync. */
export const RING_STATUSES = {
  connecting: { label: 'Connecting…', icon: 'bluetooth', tone: 'neutral' },
  syncing: { label: 'Syncing…', icon: 'sync', tone: 'primary' },
  synced: { label: 'Connected', icon: 'check-circle', tone: 'primary' },
  needsReconnect: {
    label: 'Not connected',
    icon: 'link-variant-off',
    tone: 'accent',
    title: 'Reconnect your ring',
    message: 'It isn’t connected to this phone yet. Your history is safe.',
    needsPairingScreen: true,
  },
  outOfRange: {
    label: 'Out of range',
    icon: 'access-point-off',
    tone: 'accent',
    title: 'We can’t reach your ring',
    message: 'Make sure it’s charged and nearby. It reconnects by itself.',
  },
  bluetoothOff: {
    label: 'Not connected',
    icon: 'bluetooth-off',
    tone: 'accent',
    title: 'Bluetooth is off',
    message: 'Turn it on so that readings and alerts can come through.',
  },
  permissionDenied: {
    label: 'Not connected',
    icon: 'bluetooth-off',
    tone: 'accent',
    title: 'Ringwell can’t use Bluetooth',
    message: 'Allow it so that readings and alerts can come through.',
    needsPairingScreen: true,
  },
  syncFailed: {
    label: 'Sync didn’t finish',
    icon: 'sync-alert',
    tone: 'accent',
    title: 'Your ring stopped answering',
    message:
      'We’ll try again in a few minutes. A moment on its charger often helps.',
  },
};

export const NOTHING_RECORDED_NOTICE = {
  icon: 'heart-off-outline',
  title: 'Your ring has recorded nothing lately',
  message: 'Wear it snugly, with the sensors on the palm side of your finger.',
};

export const SLEEP_UNAVAILABLE_NOTICE = {
  icon: 'sleep-off',
  title: 'Your ring didn’t send its sleep record',
  message: 'We’ll ask for it again at the next sync.',
};

export const NOTIFICATIONS_OFF_NOTICE = {
  icon: 'bell-off-outline',
  title: 'Notifications are off',
  message: 'You could miss a health alert.',
};

/** Joins `notices` into sentences for read-aloud. */
export const describeNotices = notices =>
  notices.map(({ title, message }) => `${title}. ${message}`).join(' ');
