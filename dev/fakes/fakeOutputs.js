// Stand-ins for the adapters that only produce output. Each records its calls.
import { createObservable } from '../../src/services/createObservable';

/** @import {CrashReporter, Haptics, Share, Speech} from '../../src/services/interfaces' */

const appendItem = (state, key, item) =>
  state.setState({ [key]: [...state.getState()[key], item] });

/** @returns {Share} The stand-in. */
export const createFakeShare = () => {
  const state = createObservable({ sharedItems: [] });
  const recordItem = async item => appendItem(state, 'sharedItems', item);
  return { ...state, shareText: recordItem, shareFile: recordItem };
};

/**
 * `speak` stays pending until `stop`, the next `speak` or `finishSpeaking()`.
 * @returns {Speech} The stand-in.
 */
export const createFakeSpeech = () => {
  const state = createObservable({ spokenTexts: [], isSpeaking: false });
  let resolveUtterance;

  const finishSpeaking = () => {
    resolveUtterance?.();
    state.setState({ isSpeaking: false });
  };

  return {
    ...state,
    finishSpeaking,
    stop: async () => finishSpeaking(),
    speak: text =>
      new Promise(resolve => {
        finishSpeaking();
        resolveUtterance = resolve;
        appendItem(state, 'spokenTexts', text);
        state.setState({ isSpeaking: true });
      }),
  };
};

/** @returns {Haptics} The stand-in. */
export const createFakeHaptics = () => {
  const state = createObservable({ triggeredTypes: [] });
  return {
    ...state,
    trigger: type => appendItem(state, 'triggeredTypes', type),
  };
};

/** @returns {CrashReporter} The stand-in. */
export const createFakeCrashReporter = () => {
  const state = createObservable({ userId: null, errors: [] });
  return {
    ...state,
    setUserId: userId => state.setState({ userId }),
    notify: error => appendItem(state, 'errors', error),
  };
};
