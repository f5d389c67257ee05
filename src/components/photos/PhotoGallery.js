import { useRef, useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';
import { colors, spacing, useDisplay } from '../../theme';
import { AppModal, AppText, IconButton } from '../common';
import SignedImage from './SignedImage';

const MAX_ZOOM = 6;

const getImageId = image => image.id;

/** Full-screen, zoomable `images`, shown while it is mounted. */
const PhotoGallery = ({ images, initialIndex = 0, onClose }) => {
  const insets = useSafeAreaInsets();
  const { isTextOnly } = useDisplay();
  const galleryRef = useRef(null);
  const [index, setIndex] = useState(initialIndex);
  const [stageSize, setStageSize] = useState(null);
  const hasSeveral = images.length > 1;

  const showImage = nextIndex => {
    galleryRef.current?.setIndex(nextIndex);
    setIndex(nextIndex);
  };

  const renderImage = image => (
    <SignedImage
      image={image}
      isFullSize
      style={fitContainer(image.width / image.height, stageSize)}
    />
  );

  return (
    <AppModal
      visible
      onDismiss={onClose}
      overlayAccessibilityLabel="Close photos"
      style={styles.overlay}
      contentContainerStyle={styles.fill}
    >
      <StatusBar barStyle="light-content" />
      <View
        role="dialog"
        aria-label="Photos"
        style={[
          styles.dialog,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.bar}>
          <AppText
            variant="label"
            color={colors.onPrimary}
            aria-live="polite"
            style={styles.fill}
          >
            {hasSeveral
              ? `${isTextOnly ? '' : 'Photo '}${index + 1} of ${images.length}`
              : 'Photo'}
          </AppText>
          <IconButton
            icon="close"
            label="Close"
            variant="glass"
            onPress={onClose}
          />
        </View>
        <View
          style={styles.fill}
          onLayout={event => setStageSize(event.nativeEvent.layout)}
        >
          {stageSize && (
            <Gallery
              ref={galleryRef}
              data={images}
              keyExtractor={getImageId}
              renderItem={renderImage}
              initialIndex={initialIndex}
              maxScale={MAX_ZOOM}
              tapOnEdgeToItem={false}
              onIndexChange={setIndex}
            />
          )}
        </View>
        <View style={styles.bar}>
          {hasSeveral && (
            <IconButton
              icon="chevron-left"
              label="Previous photo"
              variant="glass"
              disabled={index === 0}
              onPress={() => showImage(index - 1)}
            />
          )}
          <AppText
            variant="caption"
            color={colors.onPrimaryMuted}
            align="center"
            style={styles.fill}
          >
            {!isTextOnly && 'Pinch or tap twice to zoom'}
          </AppText>
          {hasSeveral && (
            <IconButton
              icon="chevron-right"
              label="Next photo"
              variant="glass"
              disabled={index === images.length - 1}
              onPress={() => showImage(index + 1)}
            />
          )}
        </View>
      </View>
    </AppModal>
  );
};

const styles = StyleSheet.create({
  overlay: { marginTop: 0, marginBottom: 0 },
  fill: { flex: 1 },
  dialog: { flex: 1, backgroundColor: colors.primaryDark },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});

export default PhotoGallery;
