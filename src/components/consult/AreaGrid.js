import { StyleSheet, View } from 'react-native';
import { CONDITION_AREAS } from '../../content/consultations';
import { colors, spacing, useDisplay } from '../../theme';
import { AppText, Card, IconBadge } from '../common';

/** The condition areas as tiles, one of which is selected. */
const AreaGrid = ({ value, onChange }) => {
  const { isNarrow, isTextOnly } = useDisplay();
  return (
    <View role="radiogroup" aria-label="What is it about?" style={styles.grid}>
      {CONDITION_AREAS.map(area => (
        <Card
          key={area.value}
          role="radio"
          aria-checked={area === value}
          aria-label={area.label}
          haptic="light"
          onPress={() => onChange(area)}
          style={[
            styles.tile,
            isNarrow && styles.wideTile,
            isTextOnly && styles.fullWidthTile,
            area === value && styles.selectedTile,
          ]}
        >
          <IconBadge icon={area.icon} tone={area.tone} size={40} />
          <AppText
            variant="caption"
            weight="medium"
            color={colors.text}
            align="center"
          >
            {area.label}
          </AppText>
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  wideTile: { flexBasis: '45%' },
  fullWidthTile: { flexBasis: '100%' },
  selectedTile: { borderColor: colors.primary },
});

export default AreaGrid;
