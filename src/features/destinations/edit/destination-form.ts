import { z } from 'zod';
import { parseNumber } from '../../../lib/parsing/parse-number';
import { createIntegerRangeSchema } from '../../../lib/parsing/range-schema';
import { trimPastedText } from '../../../lib/parsing/trim-pasted-text';
import { type Address, formatUrl } from '../address/address';
import {
  DEFAULT_LATENCY_MS,
  isValidPassphrase,
  isValidStreamId,
  KEY_LENGTHS_BYTES,
  type KeyLengthBytes,
  MAX_LATENCY_MS,
  MAX_NAME_LENGTH,
  MIN_LATENCY_MS,
} from '../address/limits';
import { ERROR_MESSAGES } from '../address/messages';
import { parseAddress } from '../address/parse-address';
import { type Credentials, type DestinationInput, normalizeName } from '../destinations';

export type KeyName = keyof Credentials;

const KEY_NAMES: readonly KeyName[] = ['streamId', 'passphrase'];

export interface DestinationForm extends Credentials {
  name: string;
  url: string;
  latencyMs: string;
  /** 0 leaves the choice to the server. */
  keyLengthBytes: KeyLengthBytes | 0;
  /** Null while bonding follows the URL's scheme. */
  bondingChoice: boolean | null;
  /** The host that each key was entered for. Empty if the form had no valid URL then. */
  keyHosts: Record<KeyName, string>;
}

export const EMPTY_FORM: DestinationForm = {
  name: '',
  url: '',
  latencyMs: String(DEFAULT_LATENCY_MS),
  streamId: '',
  passphrase: '',
  keyLengthBytes: 0,
  bondingChoice: null,
  keyHosts: { streamId: '', passphrase: '' },
};

/** Empty if `url` is not valid. */
export function getHost(url: string): string {
  const address = parseAddress(url);
  return 'error' in address ? '' : address.host;
}

export function resolveBonding({
  url,
  bondingChoice,
}: Pick<DestinationForm, 'url' | 'bondingChoice'>): boolean {
  return bondingChoice ?? /^\s*srtla:/i.test(url);
}

export function createFormValues(input: DestinationInput): DestinationForm {
  const { name, url, streamId, passphrase, bonding } = input;
  const host = getHost(url);
  return {
    name,
    url,
    streamId,
    passphrase,
    latencyMs: String(input.latencyMs),
    keyLengthBytes: input.keyLengthBytes ?? 0,
    bondingChoice: bonding === resolveBonding({ url, bondingChoice: null }) ? null : bonding,
    keyHosts: { streamId: host, passphrase: host },
  };
}

/** Moves the address's options into their own fields. A field that it does not give keeps its value. */
export function applyAddress(form: DestinationForm, address: Address): DestinationForm {
  const getKeyHost = (key: KeyName): string =>
    address[key] === null && form.keyHosts[key] !== '' ? form.keyHosts[key] : address.host;
  return {
    ...form,
    name: form.name || (address.name ?? ''),
    url: formatUrl(address),
    latencyMs: String(address.latencyMs ?? form.latencyMs),
    streamId: address.streamId ?? form.streamId,
    passphrase: address.passphrase ?? form.passphrase,
    keyLengthBytes: address.keyLengthBytes ?? (address.passphrase === null ? form.keyLengthBytes : 0),
    keyHosts: { streamId: getKeyHost('streamId'), passphrase: getKeyHost('passphrase') },
  };
}

/** The keys that were entered for another host. None is saved or sent until the user keeps it. */
export function listStaleKeys(form: Pick<DestinationForm, 'url' | 'keyHosts' | KeyName>): KeyName[] {
  const host = getHost(form.url);
  if (host === '') return [];
  return KEY_NAMES.filter((key) => form[key] !== '' && !['', host].includes(form.keyHosts[key]));
}

const textSchema = z.string().overwrite(trimPastedText);

const urlSchema = z.string().transform((text, context) => {
  const address = parseAddress(text);
  if (!('error' in address)) return formatUrl(address);
  context.addIssue(ERROR_MESSAGES[address.error]);
  return z.NEVER;
});

/** It drops the URL's options, so `applyAddress` must have run. */
export function createFormSchema(takenNames: string[]): z.ZodType<DestinationInput, DestinationForm> {
  return z
    .object({
      name: textSchema
        .min(1, 'Enter a name')
        .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`)
        .refine(
          (name) => !takenNames.map(normalizeName).includes(normalizeName(name)),
          'Another destination has this name',
        ),
      url: urlSchema,
      latencyMs: z
        .string()
        .transform((text) => parseNumber(text, 'ms'))
        .pipe(createIntegerRangeSchema(MIN_LATENCY_MS, MAX_LATENCY_MS, 'ms')),
      streamId: textSchema.refine(isValidStreamId, ERROR_MESSAGES['stream-id-too-long']),
      passphrase: textSchema.refine(isValidPassphrase, ERROR_MESSAGES['passphrase-length']),
      keyLengthBytes: z.literal([0, ...KEY_LENGTHS_BYTES]),
      bondingChoice: z.boolean().nullable(),
      keyHosts: z.object({ streamId: z.string(), passphrase: z.string() }),
    })
    .superRefine((form, context) => {
      for (const key of listStaleKeys(form)) {
        context.addIssue({ code: 'custom', path: [key], message: 'Keep or remove this key first' });
      }
    })
    .transform(({ bondingChoice, keyHosts: _keyHosts, keyLengthBytes, ...fields }) => ({
      ...fields,
      bonding: resolveBonding({ url: fields.url, bondingChoice }),
      keyLengthBytes: fields.passphrase === '' || keyLengthBytes === 0 ? null : keyLengthBytes,
    }));
}
