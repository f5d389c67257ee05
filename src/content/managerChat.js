export const SUGGESTED_QUESTIONS = [
  'How did I sleep?',
  'Is my ring syncing?',
  'How are my readings?',
  'When is my next follow-up?',
];

export const ALERT_QUESTION = 'Why did I get this alert?';

export const offersEmergencyCall = replyKind =>
  replyKind === 'emergency' || replyKind === 'caution';

const ROLE_NAMES = {
  manager: 'Health manager',
  doctor: 'Doctor',
  pharmacist: 'Pharmacist',
};

/** @param {import('../api/schema').ManagerMessage} message */
export const getSenderLabel = ({ staffMember }) =>
  staffMember
    ? {
        label: ROLE_NAMES[staffMember.role],
        name: staffMember.name,
        icon: 'account-check',
        tone: 'primary',
      }
    : { label: 'AI', icon: 'creation', tone: 'sleep' };

/** Returns a reply as read-aloud and the screen reader say it. */
export const describeManagerReply = message => {
  const { label, name } = getSenderLabel(message);
  return `${[label, name].filter(Boolean).join(' ')} wrote: ${message.text}`;
};

export const CHAT_INTRODUCTION =
  'Our AI explains your readings straight away. For anything else, a person replies within 12 hours on working days.';

/** Splits AI text into its body and the disclaimer, which is always its last paragraph. */
export const splitDisclaimer = text => {
  const index = text.lastIndexOf('\n\n');
  return index < 0
    ? { body: text }
    : { body: text.slice(0, index), disclaimer: text.slice(index + 2) };
};
