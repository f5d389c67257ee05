export const PATIENT_TOUR = [
  {
    title: 'Your ring does the measuring',
    message:
      'Wear it day and night. Your heart rate, blood oxygen and sleep appear on Home by themselves.',
  },
  {
    icon: 'bell-ring',
    tone: 'heartRate',
    title: 'We tell you when to look',
    message:
      'If a reading is outside your range, you get an alert and your health manager sees it too. In an emergency, always call for help first.',
    asksForNotifications: true,
  },
  {
    icon: 'stethoscope',
    title: 'Care from your armchair',
    message:
      'Ask your health manager in Care, talk to a doctor in Consult, and have your medicines delivered from Pharmacy.',
  },
];

export const VIEWER_TOUR = [
  {
    icon: 'account-heart',
    title: 'See how they’re doing',
    message:
      'When a relative invites your phone number, they appear on Home. They choose what you can see.',
  },
  {
    icon: 'bell-ring',
    tone: 'heartRate',
    title: 'Know when to call',
    message:
      'If they share alerts with you, we tell you when a reading needs attention, and whether someone has responded.',
    asksForNotifications: true,
  },
  {
    icon: 'heart',
    tone: 'accent',
    title: 'Cheer them on',
    message:
      'Send a few kind words. They appear on your relative’s Home screen.',
  },
];
