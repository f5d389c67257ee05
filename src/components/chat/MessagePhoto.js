import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import { Icon, Touchable } from '../common';
import PhotoGallery from '../photos/PhotoGallery';
import SignedImage from '../photos/SignedImage';

export const PHOTO_SIZE = 200;

/** The photo of a stored message, which opens full screen, or the local photo of an unsent one. */
const MessagePhoto = ({ message: { image, photoUri } }) => {
  const [isOpen, setIsOpen] = useState(false);
  if (!image) {
    return (
      <View style={styles.photo}>
        <Icon name="image-outline" color={colors.outline} />
        <Image
          source={{ uri: photoUri }}
          alt="Your photo"
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      </View>
    );
  }
  return (
    <>
      <Touchable aria-label="Open photo" onPress={() => setIsOpen(true)}>
        <SignedImage image={image} style={styles.photo} />
      </Touchable>
      {isOpen && (
        <PhotoGallery images={[image]} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  photo: {
    minWidth: PHOTO_SIZE,
    height: PHOTO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.badge,
    backgroundColor: colors.surfaceMuted,
  },
});

export default MessagePhoto;
