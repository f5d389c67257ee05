import { StyleSheet } from 'react-native';
import { useRingNotices } from '../../hooks/useRingNotices';
import { colors, spacing } from '../../theme';
import { Card, ListRow } from '../common';

const RingNotices = () =>
  useRingNotices().map(({ icon, title, message, onPress }) => (
    <Card key={title} status="warning" style={styles.card}>
      <ListRow
        icon={icon}
        tone="accent"
        title={title}
        titleColor={colors.accentText}
        subtitle={message}
        onPress={onPress}
      />
    </Card>
  ));

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingHorizontal: spacing.md },
});

export default RingNotices;
