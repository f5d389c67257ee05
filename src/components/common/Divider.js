import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';

const Divider = ({ style }) => <View style={[styles.divider, style]} />;

const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: colors.divider },
});

export default Divider;
