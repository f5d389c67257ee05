import { StyleSheet, Text, View } from 'react-native';
import { radii, tones, useDisplay } from '../../theme';
import { getInitials } from '../../utils/text';

/** Decorative initials; the name must also appear as text. */
const Avatar = ({ name, tone = 'primary', size = 52 }) => {
  const { color, tint } = tones[tone];
  const side = useDisplay().isLarge ? size * 1.2 : size;
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: side, height: side, backgroundColor: tint },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.initials, { color, fontSize: side * 0.35 }]}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  initials: { fontWeight: '700' },
});

export default Avatar;
