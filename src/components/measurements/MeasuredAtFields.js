import { useState } from 'react';
import { formatDateTime } from '../../utils/dates';
import { Button, ListRow, RowGroup } from '../common';
import { DateField } from '../forms';
import { TIME_RULES } from './measurementForm';

const EARLIEST_DATE = new Date(2001, 0, 1);

/** The time of a reading: one line, which opens into date and time fields on request. */
const MeasuredAtFields = ({ control, measuredAt }) => {
  const [isEditing, setIsEditing] = useState(false);
  if (!isEditing) {
    return (
      <RowGroup>
        <ListRow
          title="Measured"
          subtitle={measuredAt ? formatDateTime(measuredAt) : 'Just now'}
          action={
            <Button
              compact
              variant="text"
              label="Change"
              aria-label="Change the date and time"
              onPress={() => setIsEditing(true)}
            />
          }
        />
      </RowGroup>
    );
  }
  return (
    <>
      <DateField
        control={control}
        name="date"
        label="Date"
        minimumDate={EARLIEST_DATE}
        maximumDate={new Date()}
      />
      <DateField
        control={control}
        name="time"
        label="Time"
        mode="time"
        rules={TIME_RULES}
      />
    </>
  );
};

export default MeasuredAtFields;
