import { Image, StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { colors, radii, spacing, useDisplay } from '../../theme';
import { getErrorMessage, isTransientError } from '../../utils/errors';
import {
  AppText,
  Button,
  IconButton,
  ListRow,
  ProgressBar,
  StatusPill,
} from '../common';

// The server has judged the file itself, so another attempt would give the same answer.
const REFUSAL_STATUSES = [413, 422];

const UploadState = ({
  upload: { imageId, error, progress },
  title,
  onRetry,
}) => {
  const isOnline = useIsOnline();
  const isWaiting = !isOnline && isTransientError(error);
  const problem = error && !isWaiting && getErrorMessage(error);
  useAnnouncement(problem);
  if (imageId) {
    return <StatusPill label="Uploaded" icon="check-circle" />;
  }
  if (isWaiting) {
    return (
      <AppText variant="caption">
        It will upload when you’re back online.
      </AppText>
    );
  }
  if (!error) {
    return (
      <>
        <AppText variant="caption">{`Uploading… ${Math.round(progress * 100)}%`}</AppText>
        <ProgressBar progress={progress} label={`Upload of ${title}`} />
      </>
    );
  }
  return (
    <>
      <AppText variant="caption" color={colors.danger} role="alert">
        {problem}
      </AppText>
      {!REFUSAL_STATUSES.includes(error.status) && (
        <Button
          compact
          variant="outline"
          label="Try again"
          onPress={onRetry}
          style={styles.retry}
        />
      )}
    </>
  );
};

/** @param {{upload: import('../../services/photoUploads').PhotoUpload, number: number}} props */
const PhotoUploadRow = ({ upload, number, onRetry, onRemove }) => {
  const { isVeryNarrow, isTextOnly } = useDisplay();
  const preview = (
    <Image source={{ uri: upload.photo.uri }} style={styles.preview} />
  );
  const removeLabel = `Remove photo ${number}`;
  return (
    <ListRow
      title={`Photo ${number}`}
      leading={preview}
      action={
        isTextOnly ? (
          <Button
            variant="dangerText"
            label="Remove"
            aria-label={removeLabel}
            onPress={onRemove}
          />
        ) : (
          <IconButton
            icon="close"
            label={removeLabel}
            variant="plain"
            onPress={onRemove}
          />
        )
      }
    >
      {/* A very narrow row drops `leading`, but the preview is what identifies the page. */}
      {isVeryNarrow && preview}
      <UploadState
        upload={upload}
        title={`photo ${number}`}
        onRetry={onRetry}
      />
    </ListRow>
  );
};

const styles = StyleSheet.create({
  preview: {
    width: 56,
    height: 56,
    borderRadius: radii.badge,
    marginVertical: 2,
    backgroundColor: colors.surfaceMuted,
  },
  retry: { marginTop: spacing.xs },
});

export default PhotoUploadRow;
