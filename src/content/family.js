export const SCOPE_OPTIONS = [
  {
    value: 'vitals',
    label: 'Vitals',
    description: 'Heart rate, blood oxygen, sleep, blood pressure and glucose',
    icon: 'heart-pulse',
    tone: 'heartRate',
  },
  {
    value: 'alerts',
    label: 'Alerts',
    description: 'They are told when a reading needs attention',
    icon: 'bell-outline',
    tone: 'accent',
  },
  {
    value: 'reports',
    label: 'Reports',
    description: 'Your daily, weekly and monthly summaries',
    icon: 'file-chart-outline',
    tone: 'primary',
  },
];

export const NEVER_SHARED_MESSAGE =
  'Family never see your chats, records, medicines or orders. You can stop sharing at any time.';

export const GRANT_STATUSES = {
  pending: { label: 'Invited', icon: 'clock-outline', tone: 'accent' },
  accepted: { label: 'Accepted', icon: 'check', tone: 'primary' },
  expired: {
    label: 'Invite expired',
    icon: 'clock-alert-outline',
    tone: 'neutral',
  },
};

export const ENCOURAGEMENT_PRESETS = [
  'Proud of you!',
  'Thinking of you',
  'Call me when you can',
];
