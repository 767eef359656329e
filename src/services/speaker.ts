import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { Speaker } from './types';

/**
 * expo-speech omits Android's `isNetworkConnectionRequired`, so the identifier decides. Google's
 * on-device voices end in "-local" and Samsung's in a code such as "-SMTf00". Any other voice
 * might send the text to a server.
 */
const ANDROID_ON_DEVICE_VOICE = /-(local|SMT[a-z]\d+)$/;

async function findOnDeviceVoice(languageCode: string): Promise<Speech.Voice | undefined> {
  const listedVoices = await Speech.getAvailableVoicesAsync().catch(() => []);
  const voices = listedVoices.filter(
    ({ identifier, language }) =>
      language.split('-')[0] === languageCode &&
      (Platform.OS !== 'android' || ANDROID_ON_DEVICE_VOICE.test(identifier)),
  );
  return voices.find(({ language }) => language === `${languageCode}-IN`) ?? voices[0];
}

export function createSpeaker(): Speaker {
  /** Settles the `speak` call in progress. Null when there is none. */
  let settleCurrent: ((outcome: 'ended' | 'noVoice') => void) | null = null;

  function stop() {
    if (!settleCurrent) return;
    settleCurrent('ended');
    settleCurrent = null;
    void Speech.stop();
  }

  function speak(text: string, languageCode: string) {
    stop();
    return new Promise<'ended' | 'noVoice'>((resolve) => {
      settleCurrent = resolve;
      void findOnDeviceVoice(languageCode).then((voice) => {
        const wasStopped = settleCurrent !== resolve;
        if (wasStopped) return;
        if (!voice) return resolve('noVoice');
        Speech.speak(text, {
          voice: voice.identifier,
          // Android passes this to `Locale(language)`, which does not parse a tag like "hi-IN".
          language: languageCode,
          // The app's own iOS audio session is muted by the silent switch.
          useApplicationAudioSession: false,
          onDone: () => resolve('ended'),
          onStopped: () => resolve('ended'),
          // Android lists voices that are not downloaded yet, and reports an error on using one.
          onError: () => resolve('noVoice'),
        });
      });
    });
  }

  return { speak, stop };
}
