import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Keypad from './Keypad';
import {
  applyKey,
  BACKSPACE_KEY,
  createNumberRules,
  isSystolicComplete,
  setNumberText,
} from './measurementForm';
import NumberField from './NumberField';

const FIELDS = [
  { name: 'systolic', label: 'Top number', caption: 'SYS' },
  { name: 'diastolic', label: 'Bottom number', caption: 'DIA' },
];

const BloodPressureFields = ({ form }) => {
  const [activeName, setActiveName] = useState('systolic');

  const handleKey = key => {
    const returnsToSystolic =
      key === BACKSPACE_KEY && form.getValues(activeName) === '';
    const name = returnsToSystolic ? 'systolic' : activeName;
    const text = applyKey(form.getValues(name), key);
    setNumberText(form, name, text);
    const advances =
      name === 'systolic' && key !== BACKSPACE_KEY && isSystolicComplete(text);
    setActiveName(advances ? 'diastolic' : name);
  };

  return (
    <>
      <View style={styles.fields}>
        {FIELDS.map(field => (
          <NumberField
            key={field.name}
            {...field}
            control={form.control}
            rules={createNumberRules({
              missingMessage: `Please enter the ${field.label.toLowerCase()}.`,
            })}
            isActive={field.name === activeName}
            onActivate={() => setActiveName(field.name)}
          />
        ))}
      </View>
      <Keypad
        onKey={handleKey}
        onNext={() =>
          setActiveName(activeName === 'systolic' ? 'diastolic' : 'systolic')
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.md },
});

export default BloodPressureFields;
