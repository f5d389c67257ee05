import { AppText } from '../common';

/** Says what follows the patient's last message. */
const ReplyWait = ({ children }) => (
  <AppText variant="caption" align="center" aria-live="polite">
    {children}
  </AppText>
);

export default ReplyWait;
