import NativeSpeech from '@mhpdev/react-native-speech';

/** @import {Speech} from '../interfaces' */

// Ducking also makes iOS speak while the ring/silent switch is on silent.
const VOICE_OPTIONS = { language: 'en-US', ducking: true };
// Android rejects an utterance of more than 4000 characters.
const CHUNK_PATTERN = /[\s\S]{1,3000}(?:\s|$)|\S{3000}/g;

// NativeSpeech.speak resolves when the utterance is queued, so its end comes
// from events, which can arrive before the utterance id is known.
const speakChunk = async (text, interruption) => {
  const endedIds = new Set();
  let utteranceId;
  let resolveEnd;
  const end = new Promise(resolve => {
    resolveEnd = resolve;
  });
  const handleEnd = ({ id }) => {
    endedIds.add(id);
    if (id === utteranceId) {
      resolveEnd();
    }
  };
  const subscriptions = [
    NativeSpeech.onFinish(handleEnd),
    NativeSpeech.onStopped(handleEnd),
    NativeSpeech.onError(handleEnd),
  ];

  try {
    utteranceId = await NativeSpeech.speak(text, VOICE_OPTIONS);
    if (!endedIds.has(utteranceId)) {
      await Promise.race([end, interruption]);
    }
  } finally {
    subscriptions.forEach(subscription => subscription.remove());
  }
};

/** @returns {Speech} The phone's text-to-speech engine. */
export const createSpeech = () => {
  let interruptCurrent;

  const stopSpeech = () => {
    interruptCurrent?.();
    return NativeSpeech.stop();
  };

  const speakText = async text => {
    const stopping = stopSpeech();
    let isInterrupted = false;
    const interruption = new Promise(resolve => {
      interruptCurrent = () => {
        isInterrupted = true;
        resolve();
      };
    });
    await stopping;

    for (const chunk of text.match(CHUNK_PATTERN) ?? []) {
      if (isInterrupted) {
        return;
      }
      await speakChunk(chunk, interruption);
    }
  };

  return { speak: speakText, stop: stopSpeech };
};
