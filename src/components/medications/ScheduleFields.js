import { useWatch } from 'react-hook-form';
import { WEEKDAY_NAMES } from '../../content/medications';
import { OptionsField } from '../forms';
import DoseTimeFields from './DoseTimeFields';

const FREQUENCY_OPTIONS = [
  { value: 'daily', label: 'Every day' },
  { value: 'someDays', label: 'On certain days' },
  { value: 'asNeeded', label: 'Only when needed' },
];

const WEEKDAY_OPTIONS = WEEKDAY_NAMES.map((label, index) => ({
  value: index + 1,
  label,
}));

const ScheduleFields = ({ control }) => {
  const frequency = useWatch({ control, name: 'frequency' });
  return (
    <>
      <OptionsField
        control={control}
        name="frequency"
        rules={{ required: 'Please choose how often you take it.' }}
        label="How often do you take it?"
        hint={
          frequency === 'asNeeded'
            ? 'It stays on your list, without reminders.'
            : undefined
        }
        options={FREQUENCY_OPTIONS}
        layout="chips"
      />
      {frequency === 'someDays' && (
        <OptionsField
          control={control}
          name="weekdays"
          rules={{
            validate: weekdays =>
              weekdays.length > 0 || 'Please choose at least one day.',
          }}
          label="Which days?"
          options={WEEKDAY_OPTIONS}
          layout="chips"
          multiple
        />
      )}
      {frequency && frequency !== 'asNeeded' && (
        <DoseTimeFields control={control} />
      )}
    </>
  );
};

export default ScheduleFields;
