import { StyleSheet, Text, View } from 'react-native';
import { radii, tones } from '../../theme';
import { getInitials } from '../../utils/text';

/** Decorative initials; the name must also appear as text. */
const Avatar = ({ name, tone = 'primary', size = 52 }) => {
  const { color, tint } = tones[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: tint },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.initials, { color, fontSize: size * 0.35 }]}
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
