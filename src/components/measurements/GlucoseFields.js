import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { MEAL_TIMINGS } from '../../content/measures';
import { OptionsField } from '../forms';
import Keypad from './Keypad';
import { createNumberRules, typeKey } from './measurementForm';
import NumberFields from './NumberFields';

const GLUCOSE_FIELD = {
  name: 'glucose',
  label: 'The number on your meter',
  shortLabel: 'Your meter shows',
  rules: createNumberRules({
    missingMessage: 'Please enter the number on your meter.',
    allowsDecimal: true,
  }),
};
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
  const [replacesText, setReplacesText] = useState(true);

  const handleKey = key => {
    typeKey(form, 'glucose', key, replacesText);
    setReplacesText(false);
  };

  return (
    <>
      <NumberFields
        control={control}
        fields={[{ ...GLUCOSE_FIELD, caption: unit }]}
        activeName="glucose"
      />
      <Keypad onKey={handleKey} />
      <OptionsField
        control={control}
        name="glucoseUnit"
        label="Unit on your meter"
        layout="chips"
        options={UNIT_OPTIONS}
      />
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

export default GlucoseFields;
