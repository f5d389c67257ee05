// Raise this together with the server's PRIVACY_NOTICE_VERSION; everyone is then asked again.
export const PRIVACY_NOTICE_VERSION = 1;

export const PRIVACY_SUMMARY = [
  {
    icon: 'heart-pulse',
    tone: 'heartRate',
    title: 'Used for your care',
    text: 'For your alerts, reports, consultations and orders.',
  },
  {
    icon: 'account-lock-outline',
    title: 'You control sharing',
    text: 'Family sees only what you share, until you stop it.',
  },
  {
    icon: 'download-outline',
    tone: 'accent',
    title: 'Yours to take or delete',
    text: 'Download it or delete your account at any time.',
  },
];

export const PRIVACY_NOTICE = [
  {
    icon: 'database-outline',
    title: 'What we keep',
    text: 'Your phone number, name and the health details you give us. The readings from your ring and those you enter. Your messages, photos of records, medicines, consultations, addresses and orders.',
  },
  {
    icon: 'heart-pulse',
    tone: 'heartRate',
    title: 'What we use it for',
    text: 'To show your readings, alert you when one is out of range, write your reports, let our staff and doctors look after you, and deliver your medicines. If an alert goes unseen, we send a text message. It holds your name but no readings.',
  },
  {
    icon: 'stethoscope',
    title: 'Which staff can see it',
    text: 'Health managers see your profile, readings, alerts, medicines, records and your chat with them. A doctor sees only your consultations with them and what you attach. A pharmacist sees your paid orders, with the prescription, address, allergies and current medicines.',
  },
  {
    icon: 'account-heart-outline',
    title: 'What family can see',
    text: 'Only people you invite, and only the vitals, alerts or reports you choose. They never see your records, chats, consultations or orders. When you stop sharing, their access ends at once.',
  },
  {
    icon: 'creation',
    tone: 'sleep',
    title: 'How AI is used',
    text: 'AI explains your readings and answers simple questions. We do not give it the name or phone number on your account. What it writes is labelled, and is never a diagnosis.',
  },
  {
    icon: 'shield-lock-outline',
    title: 'How we protect it',
    text: 'Your data travels encrypted. Photos, messages and addresses are also stored encrypted. Card details go straight to the payment provider and never reach us. Crash reports carry your account’s number and no health data.',
  },
  {
    icon: 'tune-variant',
    tone: 'accent',
    title: 'Your choices',
    text: 'In Me you can see who viewed your data, download all of it, sign other phones out, and delete your account. Deleting withdraws your consent and removes everything about you. Orders and payments stay in our books without your name or address.',
  },
];
