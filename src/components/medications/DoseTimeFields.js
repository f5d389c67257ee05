import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  DAY_PARTS,
  DOSE_UNITS,
  formatDoseTime,
} from '../../content/medications';
import { useServices } from '../../hooks/useServices';
import { spacing, useDisplay } from '../../theme';
import { toWallClock } from '../../utils/dates';
import { Button, Card, Chip, ChipGroup, IconButton } from '../common';
import { DateField, FieldFrame, TextField } from '../forms';
import {
  DOSE_AMOUNT_RULES,
  DOSE_TIMES_RULES,
  MAX_DOSE_TIME_COUNT,
} from './medicationForm';

const DoseTimeCard = ({ control, index, onRemove }) => {
  const { isCompact } = useDisplay();
  const [time, unit] = useWatch({
    control,
    name: [`doseTimes.${index}.time`, 'unit'],
  });
  const timeText = time && formatDoseTime(time);
  const removeLabel = `Remove the ${timeText} dose`;
  return (
    <Card style={!isCompact && styles.row}>
      <DateField
        control={control}
        name={`doseTimes.${index}.time`}
        mode="time"
        label="Time"
        style={!isCompact && styles.field}
      />
      <TextField
        control={control}
        name={`doseTimes.${index}.units`}
        rules={DOSE_AMOUNT_RULES}
        label={unit ? DOSE_UNITS[unit].label : 'Amount'}
        aria-label={`Amount at ${timeText}`}
        inputMode="decimal"
        maxLength={6}
        style={!isCompact && styles.amountField}
      />
      {isCompact ? (
        <Button
          compact
          variant="dangerText"
          label="Remove"
          aria-label={removeLabel}
          onPress={onRemove}
        />
      ) : (
        <IconButton
          icon="trash-can-outline"
          variant="plain"
          label={removeLabel}
          onPress={onRemove}
          style={styles.remove}
        />
      )}
    </Card>
  );
};

/** The times of day and the amount at each. An added time has no amount until the patient types one. */
const DoseTimeFields = ({ control }) => {
  const { datePicker } = useServices();
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'doseTimes',
    rules: DOSE_TIMES_RULES,
  });
  const { errors } = useFormState({ control, name: 'doseTimes' });
  const times = useWatch({ control, name: 'doseTimes' }).map(
    ({ time }) => time,
  );

  const addTime = time =>
    append(
      { time, units: '' },
      { focusName: `doseTimes.${fields.length}.units` },
    );

  const pickTime = async () => {
    const picked = await datePicker.pickTime({ value: new Date() });
    if (picked) {
      addTime(toWallClock(picked).format('HH:mm'));
    }
  };

  return (
    <FieldFrame
      label="When, and how much?"
      error={errors.doseTimes?.root?.message ?? errors.doseTimes?.message}
    >
      <View style={styles.list}>
        {fields.map((field, index) => (
          <DoseTimeCard
            key={field.id}
            control={control}
            index={index}
            onRemove={() => remove(index)}
          />
        ))}
        {fields.length < MAX_DOSE_TIME_COUNT && (
          <ChipGroup>
            {DAY_PARTS.filter(({ time }) => !times.includes(time)).map(
              ({ label, time }) => (
                <Chip
                  key={label}
                  icon="plus"
                  label={label}
                  onPress={() => addTime(time)}
                />
              ),
            )}
            <Chip
              icon="clock-outline"
              label="Another time"
              onPress={pickTime}
            />
          </ChipGroup>
        )}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingRight: spacing.xs,
  },
  field: { flex: 4 },
  amountField: { flex: 3 },
  // Centres the button on the inputs, which are under their labels.
  remove: { marginTop: spacing.xxl },
});

export default DoseTimeFields;
