import { Notice } from '../../components/common';
import VitalsOverview from '../../components/vitals/VitalsOverview';
import { getDeviceTimeZone } from '../../utils/dates';
import { withPatient } from './withPatient';

const SharedVitalsScreen = ({ route, patient }) => {
  const { ownerId, kind } = route.params;
  return (
    <VitalsOverview
      title={`${patient.firstName}’s vitals`}
      initialKind={kind}
      timeZone={patient.timeZone}
      ownerId={ownerId}
      showsReports={patient.scopes.includes('reports')}
    >
      {patient.timeZone !== getDeviceTimeZone() && (
        <Notice
          icon="earth"
          message={`Days and times are ${patient.firstName}’s local time.`}
        />
      )}
    </VitalsOverview>
  );
};

export default withPatient(SharedVitalsScreen);
