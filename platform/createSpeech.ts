import type * as ExpoSpeech from 'expo-speech';

import type { Speech } from '../services/voice/VoiceCues';

export type SpeechLibrary = Pick<typeof ExpoSpeech, 'speak'>;

export function createSpeech(library: SpeechLibrary): Speech {
  return {
    speakText(text, language) {
      // With its own audio session, iOS lowers the user's music for a cue and then restores it.
      library.speak(text, { language, useApplicationAudioSession: false });
    },
  };
}
