import {
  Button,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  SectionTitle,
  showToast,
} from '../../components/common';
import InstructionsCard from '../../components/medications/InstructionsCard';
import MedicationNotices from '../../components/medications/MedicationNotices';
import StateActions from '../../components/medications/StateActions';
import SupplyCard from '../../components/medications/SupplyCard';
import {
  describeMedication,
  formatAmount,
  formatDoseTime,
  formatWeekdays,
  getDayPart,
} from '../../content/medications';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDosePlan } from '../../hooks/useMedications';
import { useNow } from '../../hooks/useNow';
import { findCurrentMedication, getCurrentSchedule } from '../../utils/doses';
import MedicationQueryState from './MedicationQueryState';

const TITLE = 'Medicine';

const ScheduleRows = ({ medication }) => {
  const { weekdays, doseTimes } = getCurrentSchedule(medication);
  return (
    <RowGroup>
      {doseTimes.length === 0 && (
        <ListRow
          icon="bell-off-outline"
          title="Only when needed"
          subtitle="No reminders"
        />
      )}
      {doseTimes.map(({ id, time, units }) => (
        <ListRow
          key={id}
          icon={getDayPart(time).icon}
          tone={getDayPart(time).tone}
          title={formatDoseTime(time)}
          subtitle={formatWeekdays(weekdays)}
          value={formatAmount(units, medication.unit)}
        />
      ))}
    </RowGroup>
  );
};

const MedicationDetailScreen = ({ navigation, route }) => {
  const { medicationId } = route.params;
  const isOnline = useIsOnline();
  const now = useNow();
  const query = useDosePlan();
  const medication = findCurrentMedication(query.data, medicationId);

  if (!medication) {
    return (
      <Screen title={TITLE}>
        <MedicationQueryState query={query} />
      </Screen>
    );
  }

  const handleStopped = () => {
    showToast(`${medication.name} is off your list`);
    navigation.goBack();
  };

  return (
    <Screen
      title={TITLE}
      readAloudText={describeMedication(medication, now)}
      offlineMessage="You can make changes when you’re back online."
      onRefresh={query.refetch}
    >
      <InstructionsCard medication={medication} />
      <MedicationNotices medication={medication} />
      {medication.state === 'paused' && (
        <Notice
          icon="pause"
          title="Paused"
          message="You get no reminders until you resume them, below."
        />
      )}
      <SectionTitle
        action={
          <Button
            compact
            variant="text"
            icon="pencil-outline"
            label="Edit"
            disabled={!isOnline}
            onPress={() =>
              navigation.navigate('MedicationForm', { medicationId })
            }
          />
        }
      >
        Reminders
      </SectionTitle>
      <ScheduleRows medication={medication} />
      <SectionTitle>Supply</SectionTitle>
      <SupplyCard medication={medication} now={now} />
      <StateActions medication={medication} onStopped={handleStopped} />
    </Screen>
  );
};

export default MedicationDetailScreen;
