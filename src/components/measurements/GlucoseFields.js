import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { MEAL_TIMINGS } from '../../content/measures';
import { OptionsField } from '../forms';
import Keypad from './Keypad';
import { applyKey, createNumberRules, setNumberText } from './measurementForm';
import NumberField from './NumberField';

const UNIT_OPTIONS = ['mg/dL', 'mmol/L'].map(unit => ({
  value: unit,
  label: unit,
}));
const MEAL_OPTIONS = [
  ...Object.entries(MEAL_TIMINGS).map(([value, label]) => ({ value, label })),
  { value: null, label: 'Neither' },
];

const GlucoseFields = ({ form }) => {
  const { control } = form;
  const unit = useWatch({ control, name: 'glucoseUnit' });
  const handleKey = key =>
    setNumberText(form, 'glucose', applyKey(form.getValues('glucose'), key));

  return (
    <>
      <OptionsField
        control={control}
        name="glucoseUnit"
        layout="chips"
        options={UNIT_OPTIONS}
      />
      <View style={styles.row}>
        <NumberField
          isActive
          control={control}
          name="glucose"
          label="The number on your meter"
          caption={unit}
          rules={createNumberRules({
            missingMessage: 'Please enter the number on your meter.',
            allowsDecimal: true,
          })}
        />
      </View>
      <Keypad onKey={handleKey} />
      <OptionsField
        control={control}
        name="mealTiming"
        label="When did you test?"
        layout="chips"
        options={MEAL_OPTIONS}
      />
    </>
  );
};

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });

export default GlucoseFields;
