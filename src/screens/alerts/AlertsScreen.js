import AlertLimitsCard from '../../components/alerts/AlertLimitsCard';
import AlertRow from '../../components/alerts/AlertRow';
import TimeZoneNote from '../../components/alerts/TimeZoneNote';
import { EmptyState, PagedList, Screen } from '../../components/common';
import { describeOpenAlerts } from '../../content/alerts';
import { useAlerts } from '../../hooks/useAlerts';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { withPatientContext } from '../vitals/withPatientContext';

/** The patient's alerts, or with `ownerId` those that she shares with this viewer. */
const AlertsScreen = ({ route, context }) => {
  const ownerId = route.params?.ownerId;
  const query = useAlerts(ownerId);
  const openRoute = useOpenRoute();
  const { patientName, timeZone } = context;

  return (
    <Screen
      title={patientName ? `${patientName}’s alerts` : 'Alerts'}
      readAloudText={
        query.data &&
        (describeOpenAlerts(query.data, context) || 'No alert needs attention.')
      }
      scroll={false}
    >
      <PagedList
        query={query}
        errorTitle="We couldn’t load the alerts"
        renderItem={({ item }) => (
          <AlertRow
            alert={item}
            context={context}
            onPress={() =>
              openRoute('AlertDetail', { alertId: item.id, ownerId })
            }
          />
        )}
        empty={
          <EmptyState
            icon="bell-check-outline"
            title="No alerts"
            message="If a reading needs attention, you will be told straight away."
          />
        }
        footer={
          ownerId ? (
            <TimeZoneNote context={context} />
          ) : (
            <AlertLimitsCard timeZone={timeZone} />
          )
        }
      />
    </Screen>
  );
};

export default withPatientContext(AlertsScreen);
