import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import Logo from './Logo';

/** The logo inside two halos. `children` replace the logo. */
const RingIllustration = ({
  size = 148,
  haloColor = colors.primaryLight,
  children,
}) => {
  const getHaloStyle = (scale, opacity) => [
    styles.halo,
    {
      width: size * scale,
      height: size * scale,
      backgroundColor: haloColor,
      opacity,
    },
  ];
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <View style={getHaloStyle(1, 0.1)} />
      <View style={getHaloStyle(0.8, 0.16)} />
      <View>{children ?? <Logo size={size * 0.59} />}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { position: 'absolute', borderRadius: radii.full },
});

export default RingIllustration;
