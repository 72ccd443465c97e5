import { attempt } from 'es-toolkit';

export interface QueryParameter {
  /** In lower case. */
  name: string;
  value: string;
}

const ESCAPED_CHARACTER = /%[0-7][\da-f]|%[c-f][\da-f](?:%[89ab][\da-f]){1,3}/gi;
const QUOTED_VALUE = /^(["'])(.*)\1$/;

/** Decodes once. A `%` that starts no valid UTF-8 escape stays as written. */
export function decodePercentEscapes(text: string): string {
  return text.replace(
    ESCAPED_CHARACTER,
    (escaped) => attempt(() => decodeURIComponent(escaped))[1] ?? escaped,
  );
}

export function removeQuotes(value: string): string {
  return value.replace(QUOTED_VALUE, '$2');
}

/** Unlike `URL`, this keeps `#` and `+`, which are ordinary characters in stream ids and passphrases. */
export function parseQuery(query: string): QueryParameter[] {
  return query
    .split('&')
    .filter((pair) => pair !== '')
    .map((pair) => {
      const [name = '', ...valueParts] = pair.split('=');
      return {
        name: decodePercentEscapes(name).toLowerCase(),
        value: decodePercentEscapes(removeQuotes(valueParts.join('='))),
      };
    });
}

/** The text after the first `?`. */
export function getQuery(link: string): string {
  return link.replace(/^[^?]*\??/, '');
}
