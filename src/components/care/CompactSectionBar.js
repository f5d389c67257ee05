import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import { Chip, ChipGroup } from '../common';
import FocusedStatusBar from '../common/FocusedStatusBar';

/** Replaces the title and the segmented control on a short screen, with one scrolling line. */
const CompactSectionBar = ({ options, value, onChange }) => {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <FocusedStatusBar barStyle="dark-content" />
      <ChipGroup scroll>
        {options.map(option => (
          <Chip
            key={option.value}
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </View>
  );
};

const styles = StyleSheet.create({ bar: { paddingHorizontal: spacing.lg } });

export default CompactSectionBar;
