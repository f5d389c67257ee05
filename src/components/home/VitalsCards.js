import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { spacing, useDisplay } from '../../theme';
import SleepCard from './SleepCard';
import ValueCard from './ValueCard';

/** The three cards of a `Vitals` payload. `onOpen` receives 'hr', 'spo2' or 'sleep'. */
const VitalsCards = ({ vitals, timeZone, onOpen }) => {
  const { isNarrow, isSmallPhone } = useDisplay();
  const isCompact = isSmallPhone && !isNarrow;
  const context = { timeZone, now: useNow() };
  return (
    <>
      <View style={[styles.values, !isNarrow && styles.sideBySide]}>
        {['hr', 'spo2'].map(kind => (
          <ValueCard
            key={kind}
            kind={kind}
            latest={vitals[kind]}
            context={context}
            isCompact={isCompact}
            onPress={() => onOpen(kind)}
            style={!isNarrow && styles.half}
          />
        ))}
      </View>
      <SleepCard
        vitals={vitals}
        context={context}
        onPress={() => onOpen('sleep')}
      />
    </>
  );
};

const styles = StyleSheet.create({
  values: { gap: spacing.md },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
});

export default VitalsCards;
