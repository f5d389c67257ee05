import { QueryState, Screen } from '../../components/common';
import { useHome } from '../../hooks/useHome';
import { useProfile } from '../../hooks/useProfile';
import { getFirstName } from '../../utils/text';

/**
 * Gives a screen the `patient` whose data it shows, as `{firstName, timeZone, phone?, scopes?}`: the
 * signed-in account, or the relative named by the route's `ownerId`.
 */
export const withPatient = PatientScreen => {
  const OwnScreen = props => {
    const { name, timeZone } = useProfile();
    const patient = { firstName: getFirstName(name), timeZone };
    return <PatientScreen {...props} patient={patient} />;
  };

  const RelativeScreen = props => {
    const query = useHome(props.route.params.ownerId);
    if (!query.data) {
      return (
        <Screen title="Family">
          <QueryState query={query} />
        </Screen>
      );
    }
    const { name, timeZone, phone, scopes } = query.data;
    const patient = { firstName: getFirstName(name), timeZone, phone, scopes };
    return <PatientScreen {...props} patient={patient} />;
  };

  return props =>
    props.route.params?.ownerId ? (
      <RelativeScreen {...props} />
    ) : (
      <OwnScreen {...props} />
    );
};
