import { Fragment } from 'react';
import { describeRevocations, describeToday } from '../../content/medications';
import {
  useMedicationsToday,
  useRefusedDoseRecords,
} from '../../hooks/useMedications';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { formatCount } from '../../utils/text';
import { Divider, ListRow } from '../common';
import LowSupplyRow from './LowSupplyRow';

/** For a `RowGroup` on Home and the Pharmacy tab: "My medicines", then each one that is running low. */
const MedicineRows = () => {
  const openRoute = useOpenRoute();
  const { query, doses, lowMedications, now } = useMedicationsToday();
  const refusedCount = useRefusedDoseRecords().length;
  const facts = [
    ...describeRevocations(query.data?.medications ?? []),
    refusedCount > 0 && `${formatCount(refusedCount, 'dose')} not saved`,
    describeToday(doses, now),
    lowMedications.length > 0 &&
      `${formatCount(lowMedications.length, 'medicine')} running low`,
  ];
  return (
    <>
      <ListRow
        icon="calendar-heart"
        title="My medicines"
        subtitle={
          facts.filter(Boolean).join('\n') ||
          'Doses, reminders and what is left'
        }
        onPress={() => openRoute('Medications')}
      />
      {lowMedications.map(medication => (
        <Fragment key={medication.id}>
          <Divider />
          <LowSupplyRow medication={medication} now={now} />
        </Fragment>
      ))}
    </>
  );
};

export default MedicineRows;
