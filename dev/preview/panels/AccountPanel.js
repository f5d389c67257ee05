import { useEffect, useState } from 'react';
import { formatPhone } from '../../../src/utils/phone';
import accounts from '../../accounts.json';
import { devApi } from '../devApi';
import { PanelButton, PanelSection } from '../PanelControls';

const POLL_INTERVAL_MS = 1500;
const SHOWN_MESSAGE_COUNT = 3;

const useSmsInbox = () => {
  const [messages, setMessages] = useState([]);
  useEffect(() => {
    // While the server is down, the last messages stay.
    const loadMessages = () =>
      devApi.get('/dev/sms').then(
        ({ data }) => setMessages(data.items),
        () => {},
      );
    const timer = setInterval(loadMessages, POLL_INTERVAL_MS);
    loadMessages();
    return () => clearInterval(timer);
  }, []);
  return messages.slice(0, SHOWN_MESSAGE_COUNT);
};

const AccountPanel = ({ services: { session } }) => {
  const messages = useSmsInbox();

  const signIn = async (path, body) => {
    const { data } = await devApi.post(path, body);
    await session.signOut();
    await session.signIn({ token: data.token, userId: data.profile.id });
  };

  return (
    <>
      <PanelSection title="Sign in as">
        <PanelButton
          label={`${accounts.patient.name}, patient`}
          onPress={() =>
            signIn('/dev/sign-in', { phone: accounts.patient.phone })
          }
        />
        <PanelButton
          label={`${accounts.viewer.name}, her daughter`}
          onPress={() =>
            signIn('/dev/sign-in', { phone: accounts.viewer.phone })
          }
        />
        <PanelButton
          label="A patient with no data"
          onPress={() => signIn('/dev/patients', {})}
        />
      </PanelSection>
      <PanelSection title="SMS inbox">
        <p>Sign in with any number, and its code appears here.</p>
        {messages.map(({ phone, text, at }) => (
          <p key={`${phone} ${at}`} className="sms">
            <strong>{formatPhone(phone)}</strong>
            {text}
          </p>
        ))}
      </PanelSection>
    </>
  );
};

export default AccountPanel;
