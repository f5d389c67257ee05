import { Image, StyleSheet, View } from 'react-native';
import { useImageUrl } from '../../hooks/useImageUrl';
import { colors } from '../../theme';
import { Icon } from '../common';

/**
 * A stored image that renews its expired URL. `style` sets the size, and the parent gives the
 * accessible name.
 * @param {object} props
 * @param {import('../../api/schema').Image} props.image
 */
const SignedImage = ({ image, isFullSize = false, style }) => {
  const { url, handleError } = useImageUrl(
    image,
    isFullSize ? 'url' : 'thumbnailUrl',
  );
  return (
    <View style={[styles.frame, style]}>
      <Icon
        name={url ? 'image-outline' : 'image-off-outline'}
        color={colors.outline}
      />
      {url && (
        <Image
          source={{ uri: url }}
          onError={handleError}
          // Android would otherwise decode at screen size, which blurs a zoomed page.
          resizeMethod={isFullSize ? 'scale' : 'auto'}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
});

export default SignedImage;
