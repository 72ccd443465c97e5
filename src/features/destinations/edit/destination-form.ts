import { omit } from 'es-toolkit';
import { z } from 'zod';
import { parseNumber } from '../../../lib/parsing/parse-number';
import { createIntegerRangeSchema } from '../../../lib/parsing/range-schema';
import { trimPastedText } from '../../../lib/parsing/trim-pasted-text';
import { formatUrl, type KeyCandidate, type KeyName } from '../address/address';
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
import { type DestinationKind, getPlatform } from '../address/platforms';
import { type Credentials, type DestinationInput, normalizeName } from '../destinations';

const RTMP_URL_WITHOUT_PATH = /^rtmps?:\/\/[^/]*\/$/;
const KEY_NAMES: readonly KeyName[] = ['streamId', 'passphrase'];

export interface DestinationForm extends Credentials {
  kind: DestinationKind;
  name: string;
  url: string;
  latencyMs: string;
  /** 0 leaves the choice to the server. */
  keyLengthBytes: KeyLengthBytes | 0;
  /** Null while bonding follows the URL's scheme. */
  bondingChoice: boolean | null;
  /** The host that each key was entered for. Empty if the form had no valid URL then. */
  keyHosts: Record<KeyName, string>;
  /** The readings of the last paste that the user has yet to choose from. */
  keyCandidates: KeyCandidate[];
  /** What the app filled in. The next paste resets each field that the user has not changed since. */
  autofilled: Record<KeyName | 'name' | 'latencyMs', string>;
}

export const EMPTY_FORM: DestinationForm = {
  kind: 'srt',
  name: '',
  url: '',
  latencyMs: String(DEFAULT_LATENCY_MS),
  streamId: '',
  passphrase: '',
  keyLengthBytes: 0,
  bondingChoice: null,
  keyHosts: { streamId: '', passphrase: '' },
  keyCandidates: [],
  autofilled: { name: '', streamId: '', passphrase: '', latencyMs: '' },
};

/** Empty if `url` is not valid. */
export function getHost(url: string): string {
  const address = parseAddress(url);
  return 'error' in address ? '' : address.host;
}

export function getDefaultName({ kind, url }: Pick<DestinationForm, 'kind' | 'url'>): string {
  return getPlatform(kind)?.name ?? getHost(url);
}

export function hasUrlField(kind: DestinationKind): boolean {
  return getPlatform(kind)?.url === undefined;
}

export function hasSrtOptions({ kind, url }: DestinationForm): boolean {
  return kind === 'srt' || (kind === 'kick' && /^\s*srt/i.test(url));
}

export function resolveBonding({
  url,
  bondingChoice,
}: Pick<DestinationForm, 'url' | 'bondingChoice'>): boolean {
  return bondingChoice ?? /^\s*srtla:/i.test(url);
}

export function createFormValues(input: DestinationInput): DestinationForm {
  const { kind, name, url, streamId, passphrase, bonding } = input;
  const host = getHost(url);
  return {
    kind,
    name,
    url,
    streamId,
    passphrase,
    latencyMs: String(input.latencyMs),
    keyLengthBytes: input.keyLengthBytes ?? 0,
    bondingChoice: bonding === resolveBonding({ url, bondingChoice: null }) ? null : bonding,
    keyHosts: { streamId: host, passphrase: host },
    keyCandidates: [],
    autofilled: { ...EMPTY_FORM.autofilled, name: getDefaultName(input) },
  };
}

/** The keys that were entered for another host. None is saved or sent until the user keeps it. */
export function listStaleKeys(form: Pick<DestinationForm, 'url' | 'keyHosts' | KeyName>): KeyName[] {
  const host = getHost(form.url);
  if (host === '') return [];
  return KEY_NAMES.filter((key) => form[key] !== '' && !['', host].includes(form.keyHosts[key]));
}

function findKeyError(
  form: Pick<DestinationForm, 'kind' | 'url' | 'keyHosts' | 'keyCandidates' | KeyName>,
  key: KeyName,
): string | undefined {
  if (form.keyCandidates.some((candidate) => candidate.key === key)) return 'Choose one below first';
  if (listStaleKeys(form).includes(key)) return 'Keep or remove this key first';
  if (key !== 'streamId') return undefined;
  const platform = getPlatform(form.kind);
  if (!platform)
    return form.streamId === '' && RTMP_URL_WITHOUT_PATH.test(form.url) ? 'Enter the stream key' : undefined;
  if (form.streamId === '') return `Paste your stream key. ${platform.keyLocation}`;
  return /\s|:\/\//.test(form.streamId) ? 'This is more than a stream key. Copy only the key.' : undefined;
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
      kind: z.custom<DestinationKind>(),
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
      keyCandidates: z.custom<KeyCandidate[]>(),
      autofilled: z.custom<DestinationForm['autofilled']>(),
    })
    .superRefine((form, context) => {
      for (const key of KEY_NAMES) {
        const message = findKeyError(form, key);
        if (message) context.addIssue({ code: 'custom', path: [key], message });
      }
    })
    .transform(({ bondingChoice, keyLengthBytes, ...fields }) => ({
      ...omit(fields, ['keyHosts', 'keyCandidates', 'autofilled']),
      bonding: resolveBonding({ url: fields.url, bondingChoice }),
      keyLengthBytes: fields.passphrase === '' || keyLengthBytes === 0 ? null : keyLengthBytes,
    }));
}
