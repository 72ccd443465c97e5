// What a phone provides beyond React Native's own declarations and the `lib` of src/tsconfig.json.

// Hermes

interface Array<T> {
  findLast(predicate: (value: T, index: number) => unknown): T | undefined;
  findLastIndex(predicate: (value: T, index: number) => unknown): number;
}

interface ReadonlyArray<T> extends Pick<Array<T>, 'findLast' | 'findLastIndex'> {}

declare class TextEncoder {
  encode(text: string): Uint8Array<ArrayBuffer>;
}

// React Native

declare function queueMicrotask(callback: () => void): void;

declare const performance: { now(): number };

// Expo

declare class TextDecoder {
  decode(bytes: Uint8Array | ArrayBuffer): string;
}

declare namespace AbortSignal {
  function timeout(delayMs: number): AbortSignal;
}

interface NodeRequire extends Pick<NodeJS.Require, 'context'> {}
