import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { createSpeaker } from './speaker';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

function listVoices(languageByIdentifier) {
  Speech.getAvailableVoicesAsync.mockResolvedValue(
    Object.entries(languageByIdentifier).map(([identifier, language]) => ({
      identifier,
      language,
    })),
  );
}

const getUsedVoices = () => Speech.speak.mock.calls.map(([, options]) => options.voice);

beforeEach(() => {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  Speech.speak.mockImplementation((_text, options) => options.onDone());
  listVoices({ 'hi-in-x-hia-local': 'hi-IN' });
});

it('speaks the text with the bare language code', async () => {
  expect(await createSpeaker().speak('नमस्ते', 'hi')).toBe('ended');
  expect(Speech.speak).toHaveBeenCalledWith('नमस्ते', expect.objectContaining({ language: 'hi' }));
});

it.each(['hi-in-x-hia-local', 'hi-IN-SMTf00'])('uses the Android voice %s', async (identifier) => {
  listVoices({ 'hi-in-x-hia-network': 'hi-IN', [identifier]: 'hi-IN' });
  await createSpeaker().speak('text', 'hi');
  expect(getUsedVoices()).toEqual([identifier]);
});

it.each(['hi-in-x-hia-network', 'hi-IN-language', 'vendor-cloud-hindi'])(
  'never uses the Android voice %s',
  async (identifier) => {
    listVoices({ [identifier]: 'hi-IN' });
    expect(await createSpeaker().speak('text', 'hi')).toBe('noVoice');
    expect(getUsedVoices()).toEqual([]);
  },
);

it('uses any listed voice of the language on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  listVoices({ 'com.apple.voice.compact.hi-IN.Lekha': 'hi-IN' });
  await createSpeaker().speak('text', 'hi');
  expect(getUsedVoices()).toEqual(['com.apple.voice.compact.hi-IN.Lekha']);
});

it('prefers the Indian voice', async () => {
  listVoices({ 'en-us-x-sfg-local': 'en-US', 'en-in-x-ene-local': 'en-IN' });
  await createSpeaker().speak('text', 'en');
  expect(getUsedVoices()).toEqual(['en-in-x-ene-local']);
});

it('uses another region without an Indian voice', async () => {
  listVoices({ 'en-us-x-sfg-local': 'en-US' });
  await createSpeaker().speak('text', 'en');
  expect(getUsedVoices()).toEqual(['en-us-x-sfg-local']);
});

it('never uses the voice of another language', async () => {
  expect(await createSpeaker().speak('text', 'ta')).toBe('noVoice');
});

it('reports no voice when the lookup fails', async () => {
  Speech.getAvailableVoicesAsync.mockRejectedValue(new Error('No speech engine'));
  expect(await createSpeaker().speak('text', 'hi')).toBe('noVoice');
});

it('reports no voice when a listed voice fails to speak', async () => {
  Speech.speak.mockImplementation((_text, options) => options.onError(new Error()));
  expect(await createSpeaker().speak('text', 'hi')).toBe('noVoice');
});

it('does not speak after a stop during the voice lookup', async () => {
  const speaker = createSpeaker();
  const outcome = speaker.speak('text', 'hi');
  speaker.stop();
  await new Promise(setImmediate);
  expect(await outcome).toBe('ended');
  expect(Speech.speak).not.toHaveBeenCalled();
});

it('stops speech in progress', async () => {
  const hasStarted = new Promise((resolve) => Speech.speak.mockImplementation(resolve));
  const speaker = createSpeaker();
  const outcome = speaker.speak('text', 'hi');
  await hasStarted;
  speaker.stop();
  expect(await outcome).toBe('ended');
  expect(Speech.stop).toHaveBeenCalledTimes(1);
});

it('speaks only the later of two overlapping calls', async () => {
  const speaker = createSpeaker();
  await Promise.all([speaker.speak('first', 'hi'), speaker.speak('second', 'hi')]);
  expect(Speech.speak.mock.calls.map(([text]) => text)).toEqual(['second']);
});
