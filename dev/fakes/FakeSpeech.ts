import type { SpeechOptions } from 'expo-speech';

import type { SpeechLibrary } from '../../platform/createSpeech';

/** Stands in for expo-speech. */
export class FakeSpeech implements SpeechLibrary {
  readonly utterances: { text: string; language?: string }[] = [];

  speak(text: string, options?: SpeechOptions): void {
    this.utterances.push({ text, language: options?.language });
  }
}
