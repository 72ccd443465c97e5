import type { AudioPortKind, Microphone } from 'stream-engine';

/** Best first. Bluetooth is absent, because earbuds record at call quality and are often worn only to listen. */
const DEFAULT_INPUT_KINDS: AudioPortKind[] = ['usb', 'wired', 'builtIn'];

/** Android names these inputs after the phone's model. */
const NAMES_BY_KIND: Partial<Record<AudioPortKind, string>> = {
  builtIn: 'Built-in microphone',
  wired: 'Wired microphone',
};

export function nameInput(input: Microphone): Microphone {
  return { ...input, name: NAMES_BY_KIND[input.kind] ?? input.name };
}

/** Falls back to the default input while none is chosen, or the chosen one is missing. */
export function selectInput(inputs: Microphone[], chosenId: string | undefined): Microphone | undefined {
  const [defaultInput] = DEFAULT_INPUT_KINDS.flatMap((kind) => inputs.filter((input) => input.kind === kind));
  return inputs.find(({ id }) => id === chosenId) ?? defaultInput;
}
