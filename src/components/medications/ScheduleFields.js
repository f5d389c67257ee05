import { useWatch } from 'react-hook-form';
import { WEEKDAY_NAMES } from '../../content/medications';
import { DateField, OptionsField, TextField } from '../forms';
import DoseTimeFields from './DoseTimeFields';
import { INTERVAL_RULES } from './medicationForm';

const FREQUENCY_OPTIONS = [
  { value: 'daily', label: 'Every day' },
  { value: 'someDays', label: 'On certain days' },
  { value: 'everyFewDays', label: 'Every few days' },
  { value: 'asNeeded', label: 'Only when needed' },
];

const WEEKDAY_OPTIONS = WEEKDAY_NAMES.map((label, index) => ({
  value: index + 1,
  label,
}));

const RecurrenceFields = ({ control }) => (
  <>
    <TextField
      control={control}
      name="intervalDays"
      rules={INTERVAL_RULES}
      label="Every how many days?"
      hint="2 is every other day."
      suffix="days"
      inputMode="numeric"
      maxLength={2}
    />
    <DateField
      control={control}
      name="startDate"
      rules={{ required: 'Please choose the day of your next dose.' }}
      label="When is your next dose?"
      minimumDate={new Date()}
    />
  </>
);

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
      {frequency === 'everyFewDays' && <RecurrenceFields control={control} />}
      {frequency && frequency !== 'asNeeded' && (
        <DoseTimeFields control={control} />
      )}
    </>
  );
};

export default ScheduleFields;
