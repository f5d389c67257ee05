import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Icon, Touchable } from '../common';
import PhotoGallery from '../photos/PhotoGallery';
import SignedImage from '../photos/SignedImage';

/** A grid of a record's `images`, each of which opens the gallery. */
const RecordPhotos = ({ images }) => {
  const [openIndex, setOpenIndex] = useState(null);
  return (
    <View style={styles.grid}>
      {images.map((image, index) => (
        <Touchable
          key={image.id}
          aria-label={`Open photo ${index + 1} of ${images.length}`}
          onPress={() => setOpenIndex(index)}
          style={images.length === 1 ? styles.onlyCell : styles.cell}
        >
          <SignedImage image={image} style={styles.image} />
          <View style={styles.zoomMark}>
            <Icon
              name="magnify-plus-outline"
              size={20}
              color={colors.onPrimary}
            />
          </View>
        </Touchable>
      ))}
      {openIndex !== null && (
        <PhotoGallery
          images={images}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.md,
  },
  cell: { width: '48.3%', aspectRatio: 3 / 4 },
  onlyCell: { width: '100%', aspectRatio: 1 },
  image: { flex: 1, borderRadius: radii.control },
  zoomMark: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: 6,
    borderRadius: radii.full,
    backgroundColor: colors.primaryDark,
  },
});

export default RecordPhotos;
