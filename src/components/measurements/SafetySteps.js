import { StyleSheet, View } from 'react-native';
import { SAFETY_STEPS } from '../../content/measurementSafety';
import { colors, spacing, useDisplay } from '../../theme';
import { AppText } from '../common';

/** The numbered advice for a blood pressure or glucose `alertKind`. */
const SafetySteps = ({ alertKind }) => {
  const { isTextOnly } = useDisplay();
  return (
    <View style={styles.steps}>
      {SAFETY_STEPS[alertKind].map((step, index) => (
        <View key={step} accessible style={!isTextOnly && styles.step}>
          <AppText weight="bold" color={colors.danger}>
            {index + 1}
          </AppText>
          <AppText style={!isTextOnly && styles.stepText}>{step}</AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  steps: { gap: spacing.md },
  step: { flexDirection: 'row', gap: spacing.md },
  stepText: { flex: 1 },
});

export default SafetySteps;
