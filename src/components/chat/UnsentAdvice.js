import { EmergencyCallButton, Notice } from '../common';

/** Emergency advice for a queued message, which the server's red-flag rules have not read. */
const UnsentAdvice = () => (
  <>
    <Notice
      role="alert"
      title="Nobody has seen this yet"
      message="Do not wait if you have chest pain, trouble breathing, signs of a stroke, fainting, an overdose or thoughts of harming yourself."
    />
    <EmergencyCallButton prompt="" />
  </>
);

export default UnsentAdvice;
