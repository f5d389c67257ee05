import { useHome } from '../../hooks/useHome';
import { useNow } from '../../hooks/useNow';
import { useProfile } from '../../hooks/useProfile';
import { getFirstName } from '../../utils/text';
import { QueryState, Screen } from '../common';

/**
 * Calls `children` with `{timeZone, now}` for the signed-in patient. For a family viewer of `ownerId`
 * it adds `patientName`, `patientPhone` and `scopes`, and shows a screen called `title` until they load.
 */
const PatientContext = ({ ownerId, title, children }) => {
  const profile = useProfile();
  const now = useNow();
  const sharedHome = useHome(ownerId, { enabled: Boolean(ownerId) });

  if (!ownerId) {
    return children({ timeZone: profile.timeZone, now });
  }
  if (!sharedHome.data) {
    return (
      <Screen title={title}>
        <QueryState query={sharedHome} errorTitle="We couldn’t load this" />
      </Screen>
    );
  }
  const { timeZone, name, phone, scopes } = sharedHome.data;
  return children({
    timeZone,
    now,
    patientName: getFirstName(name),
    patientPhone: phone,
    scopes,
  });
};

export default PatientContext;
