export interface Voice {
  id: string;
  name: string;
  /** A BCP 47 tag, such as `en-GB`. */
  language: string;
}

export interface SpeechOptions {
  /** 1 is the voice's normal rate. */
  rate: number;
  /** The system's default voice is used if this is absent or not installed. */
  voiceId?: string;
}

/** The system's speech engine. It plays on the media output, and is given one text at a time. */
export interface SpeechService {
  listVoices(): Promise<Voice[]>;
  /** Resolves at the end of the text and rejects if the engine fails. It may never settle, as after `stopSpeaking`. */
  speakText(text: string, options: SpeechOptions): Promise<void>;
  stopSpeaking(): void;
}
