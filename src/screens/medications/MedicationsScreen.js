import {
  AppText,
  Button,
  EmptyState,
  IconButton,
  ListRow,
  QueryState,
  RowGroup,
  Screen,
  SectionTitle,
  Skeleton,
  SkeletonRows,
} from '../../components/common';
import DoseList from '../../components/medications/DoseList';
import LastNightsDoses from '../../components/medications/LastNightsDoses';
import LowSupplyCard from '../../components/medications/LowSupplyCard';
import MedicationNotices from '../../components/medications/MedicationNotices';
import MedicationRow from '../../components/medications/MedicationRow';
import OrderDrafts from '../../components/medications/OrderDrafts';
import RefusedDosesNotice from '../../components/medications/RefusedDosesNotice';
import ReminderNotices from '../../components/medications/ReminderNotices';
import WeekCard from '../../components/medications/WeekCard';
import { describeMedications } from '../../content/medications';
import { useMedicationsToday } from '../../hooks/useMedications';
import { radii, useDisplay } from '../../theme';
import { summarizeWeek } from '../../utils/doses';

const TodaysDoses = ({ doses, records, now }) => (
  <>
    <SectionTitle>Today</SectionTitle>
    {doses.length > 0 ? (
      <DoseList doses={doses} records={records} now={now} />
    ) : (
      <RowGroup>
        <ListRow
          icon="check"
          title="No doses to take today"
          subtitle="We’ll remind you when one is due."
        />
      </RowGroup>
    )}
    {doses.some(({ status }) => status !== 'open') && (
      <AppText variant="caption" align="center">
        Marked one by mistake? Tap it to undo.
      </AppText>
    )}
  </>
);

const MedicationsScreen = ({ navigation, route }) => {
  const orderId = route.params?.orderId;
  const { isCompact } = useDisplay();
  const { query, doses, lowMedications, today, now } = useMedicationsToday();
  const openForm = () => navigation.navigate('MedicationForm');

  const renderPlan = plan => {
    const medications = plan.medications.filter(
      ({ state }) => state !== 'stopped',
    );
    if (medications.length === 0) {
      return (
        !orderId && (
          <EmptyState
            icon="calendar-heart"
            title="Never miss a dose"
            message="Add what you take. We’ll remind you on time, and tell you a week before it runs out."
            actionLabel="Add a medicine"
            actionIcon="plus"
            onAction={openForm}
          />
        )
      );
    }
    const weekCard = (
      <WeekCard
        days={summarizeWeek(plan, today, now)}
        onPress={() => navigation.navigate('DoseHistory')}
      />
    );
    return (
      <>
        <RefusedDosesNotice medications={plan.medications} />
        <ReminderNotices />
        {medications.map(medication => (
          <MedicationNotices key={medication.id} medication={medication} />
        ))}
        {!isCompact && weekCard}
        <LastNightsDoses plan={plan} today={today} now={now} />
        <TodaysDoses doses={doses} records={plan.records} now={now} />
        {isCompact && weekCard}
        {lowMedications.length > 0 && <SectionTitle>Running low</SectionTitle>}
        {lowMedications.map(medication => (
          <LowSupplyCard
            key={medication.id}
            medication={medication}
            now={now}
          />
        ))}
        <SectionTitle>All my medicines</SectionTitle>
        <RowGroup>
          {medications.map(medication => (
            <MedicationRow
              key={medication.id}
              medication={medication}
              now={now}
            />
          ))}
        </RowGroup>
        <Button
          variant="outline"
          icon="plus"
          label="Add a medicine"
          onPress={openForm}
        />
        <AppText variant="caption" align="center">
          Your family cannot see your medicines.
        </AppText>
      </>
    );
  };

  return (
    <Screen
      title="My medicines"
      actions={
        !isCompact && (
          <IconButton icon="plus" label="New medicine" onPress={openForm} />
        )
      }
      readAloudText={
        query.data?.medications.length > 0 &&
        describeMedications({ ...query.data, doses, lowMedications }, now)
      }
      offlineMessage={
        query.data && 'Reminders still work, and the doses you mark are saved.'
      }
      onRefresh={query.refetch}
    >
      {orderId && <OrderDrafts orderId={orderId} />}
      <QueryState
        query={query}
        errorTitle="We couldn’t load your medicines"
        skeleton={
          <>
            <Skeleton height={128} radius={radii.card} />
            <SkeletonRows />
          </>
        }
      >
        {renderPlan}
      </QueryState>
    </Screen>
  );
};

export default MedicationsScreen;
