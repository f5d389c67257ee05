import {
  Button,
  CachedAge,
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
  formatFrequency,
  getDayPart,
} from '../../content/medications';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDosePlan } from '../../hooks/useMedications';
import { useNow } from '../../hooks/useNow';
import { formatDay, toLocalDate } from '../../utils/dates';
import {
  findCurrentMedication,
  findNextDoseDate,
  getCurrentSchedule,
} from '../../utils/doses';
import MedicationQueryState from './MedicationQueryState';

const TITLE = 'Medicine';

const ScheduleRows = ({ medication, records, now }) => {
  const schedule = getCurrentSchedule(medication);
  const { doseTimes, recurrence } = schedule;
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
          subtitle={formatFrequency(schedule)}
          value={formatAmount(units, medication.unit)}
        />
      ))}
      {recurrence && schedule.isActive && (
        <ListRow
          icon="calendar-refresh-outline"
          title="Next dose"
          subtitle={formatDay(
            findNextDoseDate(medication, records, toLocalDate(now)),
            undefined,
            now,
          )}
        />
      )}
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
      <CachedAge query={query} />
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
      <ScheduleRows
        medication={medication}
        records={query.data.records}
        now={now}
      />
      <SectionTitle>Supply</SectionTitle>
      <SupplyCard medication={medication} now={now} />
      <StateActions medication={medication} onStopped={handleStopped} />
    </Screen>
  );
};

export default MedicationDetailScreen;
