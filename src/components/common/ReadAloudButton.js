import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../../hooks/useServices';
import IconButton from './IconButton';

/** Speaks `text` on request, and stops when the screen loses focus. */
const ReadAloudButton = ({ text, variant }) => {
  const { speech } = useServices();
  useFocusEffect(useCallback(() => () => speech.stop(), [speech]));

  const handlePress = async () => {
    await speech.stop();
    await speech.speak(text);
  };

  return (
    <IconButton
      icon="volume-high"
      label="Read aloud"
      variant={variant}
      onPress={handlePress}
    />
  );
};

export default ReadAloudButton;
