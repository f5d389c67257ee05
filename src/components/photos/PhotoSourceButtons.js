import { StyleSheet, View } from 'react-native';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { Button, Notice } from '../common';

const PROBLEM_MESSAGES = {
  camera_denied:
    'Ringwell needs the camera to take a photo. Allow it in Settings, or choose a photo you already have.',
  camera_unavailable:
    'The camera is not available. You can choose a photo you already have.',
  failed: 'We couldn’t open that photo. Please try again.',
};

/** The camera and library buttons. `onPicked` receives from one to `limit` photos. */
const PhotoSourceButtons = ({ limit = 1, disabled, onPicked }) => {
  const { permissions } = useServices();
  const { problem, takePhoto, choosePhotos } = usePhotoPicker({
    limit,
    onPicked,
  });
  return (
    <View style={styles.buttons}>
      {problem && (
        <Notice role="alert" message={PROBLEM_MESSAGES[problem]}>
          {problem === 'camera_denied' && (
            <Button
              compact
              variant="outline"
              label="Open Settings"
              onPress={permissions.openSettings}
            />
          )}
        </Notice>
      )}
      <Button
        variant="outline"
        icon="camera-outline"
        label="Take a photo"
        disabled={disabled}
        onPress={takePhoto}
      />
      <Button
        variant="outline"
        icon="image-multiple-outline"
        label="Choose from library"
        disabled={disabled}
        onPress={choosePhotos}
      />
    </View>
  );
};

const styles = StyleSheet.create({ buttons: { gap: spacing.sm } });

export default PhotoSourceButtons;
