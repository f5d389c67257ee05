import { createFakeSpeech } from '../../fakes/fakeOutputs';

/** @import {Speech} from '../../../src/services/interfaces' */

/** @returns {Speech} The recording stand-in, spoken by the browser's voice. */
export const createBrowserSpeech = () => {
  const speech = createFakeSpeech();
  const { speechSynthesis, SpeechSynthesisUtterance } = window;
  let currentUtterance = null;

  const handleEnd = event => {
    if (event.utterance === currentUtterance) {
      speech.finishSpeaking();
    }
  };

  return {
    ...speech,
    speak: text => {
      speechSynthesis.cancel();
      const completion = speech.speak(text);
      currentUtterance = new SpeechSynthesisUtterance(text);
      currentUtterance.addEventListener('end', handleEnd);
      currentUtterance.addEventListener('error', handleEnd);
      speechSynthesis.speak(currentUtterance);
      return completion;
    },
    stop: () => {
      speechSynthesis.cancel();
      return speech.stop();
    },
  };
};
