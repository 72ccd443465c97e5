import { attempt } from 'es-toolkit';

/** Returns undefined if `text` is not JSON, or is `null`. */
export function parseJson(text: string): unknown {
  return attempt((): unknown => JSON.parse(text))[1] ?? undefined;
}
