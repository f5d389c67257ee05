import { useState } from 'react';
import Keypad from './Keypad';
import {
  BACKSPACE_KEY,
  createNumberRules,
  isSystolicComplete,
  typeKey,
} from './measurementForm';
import NumberFields from './NumberFields';

const FIELDS = [
  {
    name: 'systolic',
    label: 'Top number',
    shortLabel: 'Top',
    caption: 'SYS',
    rules: createNumberRules({
      missingMessage: 'Please enter the top number.',
    }),
  },
  {
    name: 'diastolic',
    label: 'Bottom number',
    shortLabel: 'Bottom',
    caption: 'DIA',
    rules: createNumberRules({
      missingMessage: 'Please enter the bottom number.',
    }),
  },
];

const BloodPressureFields = ({ form }) => {
  const [active, setActive] = useState({
    name: 'systolic',
    replacesText: true,
  });
  const activateField = name => setActive({ name, replacesText: true });

  const handleKey = key => {
    const isBackspace = key === BACKSPACE_KEY;
    const name =
      isBackspace && !form.getValues(active.name) ? 'systolic' : active.name;
    const text = typeKey(form, name, key, active.replacesText);
    if (name === 'systolic' && !isBackspace && isSystolicComplete(text)) {
      activateField('diastolic');
    } else {
      setActive({ name, replacesText: false });
    }
  };

  return (
    <>
      <NumberFields
        control={form.control}
        fields={FIELDS}
        activeName={active.name}
        onActivate={activateField}
      />
      <Keypad
        onKey={handleKey}
        onNext={() =>
          activateField(active.name === 'systolic' ? 'diastolic' : 'systolic')
        }
      />
    </>
  );
};

export default BloodPressureFields;
