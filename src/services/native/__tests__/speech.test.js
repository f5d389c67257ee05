import NativeSpeech from '@mhpdev/react-native-speech';
import { waitFor } from '@testing-library/react-native';
import { createSpeech } from '../speech';

jest.mock('@mhpdev/react-native-speech', () =>
  require('@mhpdev/react-native-speech/jest'),
);

const speakNatively = jest.spyOn(NativeSpeech, 'speak');
const emitFinish = id => NativeSpeech.onFinish.mock.lastCall[0]({ id });
const waitForUtterance = () =>
  waitFor(() => expect(speakNatively).toHaveBeenCalled(), { interval: 1 });

const finishImmediately = async () => {
  emitFinish('utterance-1');
  return 'utterance-1';
};

beforeEach(() => {
  jest.clearAllMocks();
  speakNatively.mockResolvedValue('utterance-1');
});

it('resolves when its utterance finishes', async () => {
  const completion = createSpeech().speak('Hello');
  await waitForUtterance();
  emitFinish('utterance-1');
  await expect(completion).resolves.toBeUndefined();
});

it('resolves when the finish event precedes the utterance id', async () => {
  speakNatively.mockImplementation(finishImmediately);
  await expect(createSpeech().speak('Hello')).resolves.toBeUndefined();
});

it('splits text that exceeds the engine limit between words', async () => {
  const text = 'Your heart rate is steady. '.repeat(300);
  speakNatively.mockImplementation(finishImmediately);
  await createSpeech().speak(text);

  const chunks = speakNatively.mock.calls.map(([chunk]) => chunk);
  expect(chunks.join('')).toBe(text);
  expect(Math.max(...chunks.map(chunk => chunk.length))).toBeLessThan(
    NativeSpeech.maxInputLength,
  );
});

it('skips the remaining chunks after stop', async () => {
  const speech = createSpeech();
  const completion = speech.speak('word '.repeat(2000));
  await waitForUtterance();
  await speech.stop();
  await completion;
  expect(speakNatively).toHaveBeenCalledTimes(1);
});
