import { useNavigation } from '@react-navigation/native';
import AlertBanner from '../../components/alerts/AlertBanner';
import { Disclaimer, ListRow, Notice, RowGroup } from '../../components/common';
import EncouragementComposer from '../../components/family/EncouragementComposer';
import PatientContactCard from '../../components/family/PatientContactCard';
import StopFollowingButton from '../../components/family/StopFollowingButton';
import VitalsCards from '../../components/home/VitalsCards';
import { formatCount, formatList, getFirstName } from '../../utils/text';

/** @param {{home: import('../../api/schema').SharedHome}} props */
const SharedDashboard = ({ home }) => {
  const navigation = useNavigation();
  const { ownerId, timeZone, scopes, vitals, openAlerts } = home;
  const firstName = getFirstName(home.name);

  return (
    <>
      {openAlerts?.map(alert => (
        <AlertBanner
          key={alert.id}
          alert={alert}
          timeZone={timeZone}
          onPress={() =>
            navigation.navigate('AlertDetail', { ownerId, alertId: alert.id })
          }
        />
      ))}
      <PatientContactCard home={home} />
      {vitals && (
        <VitalsCards
          vitals={vitals}
          timeZone={timeZone}
          onOpen={kind =>
            navigation.navigate('SharedVitals', { ownerId, kind })
          }
        />
      )}
      <RowGroup>
        {openAlerts && (
          <ListRow
            icon="bell-outline"
            tone="accent"
            title="Alerts"
            subtitle={
              openAlerts.length > 0
                ? formatCount(openAlerts.length, 'new alert')
                : 'No new alerts'
            }
            onPress={() => navigation.navigate('Alerts', { ownerId })}
          />
        )}
        {scopes.includes('reports') && (
          <ListRow
            icon="file-chart-outline"
            title="Reports"
            subtitle="Daily, weekly and monthly"
            onPress={() => navigation.navigate('Reports', { ownerId })}
          />
        )}
      </RowGroup>
      <EncouragementComposer ownerId={ownerId} firstName={firstName} />
      <Notice
        tone="primary"
        icon="eye-outline"
        message={`${firstName} shares ${formatList(scopes)} with you. You can only view them.`}
      />
      <Disclaimer compact />
      <StopFollowingButton ownerId={ownerId} firstName={firstName} />
    </>
  );
};

export default SharedDashboard;
