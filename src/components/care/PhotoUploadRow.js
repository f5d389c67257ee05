import { Image, StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { colors, radii, spacing } from '../../theme';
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
  if (imageId) {
    return <StatusPill label="Uploaded" icon="check-circle" />;
  }
  if (!isOnline && isTransientError(error)) {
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
        {getErrorMessage(error)}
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
const PhotoUploadRow = ({ upload, number, onRetry, onRemove }) => (
  <ListRow
    title={`Photo ${number}`}
    leading={
      <Image source={{ uri: upload.photo.uri }} style={styles.preview} />
    }
    action={
      <IconButton
        icon="close"
        label={`Remove photo ${number}`}
        variant="plain"
        onPress={onRemove}
      />
    }
  >
    <UploadState upload={upload} title={`photo ${number}`} onRetry={onRetry} />
  </ListRow>
);

const styles = StyleSheet.create({
  preview: {
    width: 56,
    height: 56,
    borderRadius: radii.badge,
    backgroundColor: colors.surfaceMuted,
  },
  retry: { marginTop: spacing.xs },
});

export default PhotoUploadRow;
