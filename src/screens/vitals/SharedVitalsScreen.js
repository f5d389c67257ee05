import TimeZoneNote from '../../components/alerts/TimeZoneNote';
import VitalsOverview from '../../components/vitals/VitalsOverview';
import { withPatientContext } from './withPatientContext';

const SharedVitalsScreen = ({ route, context }) => {
  const { ownerId, kind } = route.params;
  return (
    <VitalsOverview
      title={`${context.patientName}’s vitals`}
      initialKind={kind}
      timeZone={context.timeZone}
      ownerId={ownerId}
      showsReports={context.scopes.includes('reports')}
    >
      <TimeZoneNote context={context} />
    </VitalsOverview>
  );
};

export default withPatientContext(SharedVitalsScreen);
