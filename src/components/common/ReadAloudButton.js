import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import IconButton from './IconButton';
import { showToast } from './toast';

const FAILURE_MESSAGE =
  'This phone can’t read aloud right now. Check its speech settings.';

/** Speaks `text` on request, and stops on a second press or when the screen loses focus. */
const ReadAloudButton = ({ text, variant }) => {
  const { speech } = useServices();
  const [isSpeaking, setIsSpeaking] = useState(false);
  useFocusEffect(useCallback(() => () => speech.stop(), [speech]));

  const speakText = async () => {
    setIsSpeaking(true);
    try {
      await speech.speak(text);
    } catch {
      showToast(FAILURE_MESSAGE, { type: 'error' });
    }
    setIsSpeaking(false);
  };

  return (
    <IconButton
      icon={isSpeaking ? 'stop' : 'volume-high'}
      label={isSpeaking ? 'Stop reading' : 'Read aloud'}
      variant={variant}
      onPress={isSpeaking ? speech.stop : speakText}
    />
  );
};

export default ReadAloudButton;
