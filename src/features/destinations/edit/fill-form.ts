import { trimPastedText } from '../../../lib/parsing/trim-pasted-text';
import { type Address, formatUrl, isRtmpUrl, type KeyName } from '../address/address';
import { detectKind } from '../address/destination-kind';
import { MAX_BASE_NAME_LENGTH } from '../address/limits';
import { type ParsedAddress, parseAddress } from '../address/parse-address';
import { type DestinationKind, getPlatform, parsePlatformKey } from '../address/platforms';
import { createUniqueName } from '../destinations';
import { type DestinationForm, EMPTY_FORM, getDefaultName, getHost, hasUrlField } from './destination-form';

/** The field that received a paste. The Paste button and the remaining fields are `form`. */
export type PasteTarget = 'url' | 'streamId' | 'form';

export interface PasteResult {
  form: DestinationForm;
  /** Absent if the text was only a key, or unusable. */
  address?: ParsedAddress;
}

const HAS_ADDRESS = /:\/\/|^[\w.-]{1,253}\.\w+[:/]/;

/** Keeps only a name that the user chose, so that no key reaches another service. */
export function changeKind(form: DestinationForm, kind: DestinationKind): DestinationForm {
  if (kind === form.kind) return form;
  return { ...EMPTY_FORM, kind, url: getPlatform(kind)?.url ?? '', name: clearAutofilled(form).name };
}

/** Gives an unnamed form the name of its platform or host, numbered if that is taken. */
export function fillName(form: DestinationForm, takenNames: string[]): DestinationForm {
  const baseName = getDefaultName(form).slice(0, MAX_BASE_NAME_LENGTH);
  if (form.name !== '' || baseName === '') return form;
  const name = createUniqueName(baseName, takenNames);
  return { ...form, name, autofilled: { ...form.autofilled, name } };
}

/** Moves the address's options into their own fields. A field that it does not give keeps its value. */
export function applyAddress(form: DestinationForm, address: Address): DestinationForm {
  const url = formatUrl(address);
  const getKeyHost = (key: KeyName): string =>
    address[key] === null && form.keyHosts[key] !== '' ? form.keyHosts[key] : address.host;
  // RTMP has none of SRT's options, and their hidden fields must not fail validation.
  const srtFields = isRtmpUrl(url) ? EMPTY_FORM : form;
  const isOtherProtocol = form.kind === (isRtmpUrl(url) ? 'srt' : 'rtmp');
  return {
    ...form,
    kind: isOtherProtocol ? detectKind(address) : form.kind,
    name: form.name || (address.name ?? ''),
    url,
    streamId: address.streamId ?? form.streamId,
    latencyMs: String(address.latencyMs ?? srtFields.latencyMs),
    passphrase: address.passphrase ?? srtFields.passphrase,
    keyLengthBytes: address.keyLengthBytes ?? (address.passphrase === null ? srtFields.keyLengthBytes : 0),
    bondingChoice: srtFields.bondingChoice,
    keyHosts: { streamId: getKeyHost('streamId'), passphrase: getKeyHost('passphrase') },
  };
}

/** Resets each field that still holds what the app filled in. */
function clearAutofilled(form: DestinationForm): DestinationForm {
  const cleared = { ...form, autofilled: EMPTY_FORM.autofilled, keyCandidates: [] };
  for (const field of ['name', 'streamId', 'passphrase', 'latencyMs'] as const) {
    if (form[field] === form.autofilled[field]) cleared[field] = EMPTY_FORM[field];
  }
  return cleared;
}

function getPastedKind(form: DestinationForm, address: Address): DestinationKind {
  const kind = detectKind(address);
  // Kick may hand out a host that `detectKind` does not know.
  const isKickAddress = getHost(form.url) === '' || address.host.endsWith('.live-video.net');
  const staysKick = form.kind === 'kick' && isKickAddress && address.protocol !== 'srtla';
  return staysKick && !getPlatform(kind) ? 'kick' : kind;
}

function pasteAddress(form: DestinationForm, address: ParsedAddress): DestinationForm {
  const kind = getPastedKind(form, address);
  const cleared = clearAutofilled(getPlatform(form.kind) ? changeKind(form, kind) : form);
  const bondingChoice = formatUrl(address) === form.url ? form.bondingChoice : null;
  return {
    ...applyAddress({ ...cleared, kind, bondingChoice }, address),
    keyCandidates: address.keyCandidates,
    autofilled: {
      name: address.name ?? '',
      streamId: address.streamId ?? '',
      passphrase: address.passphrase ?? '',
      latencyMs: String(address.latencyMs ?? ''),
    },
  };
}

/** Sets a key for the form's current host, which settles any question about it. */
export function setKey(form: DestinationForm, key: KeyName, value: string): DestinationForm {
  return {
    ...form,
    [key]: value,
    keyHosts: { ...form.keyHosts, [key]: getHost(form.url) },
    keyCandidates: form.keyCandidates.filter((candidate) => candidate.key !== key),
  };
}

function pasteKey(form: DestinationForm, streamKey: string): DestinationForm {
  // A key that is pasted before its address must outlast the paste of that address.
  const streamId = getHost(form.url) === '' ? '' : streamKey;
  return { ...setKey(form, 'streamId', streamKey), autofilled: { ...form.autofilled, streamId } };
}

/** Picks the kind from `text` and puts each of its parts in its own field. */
export function applyPaste(form: DestinationForm, text: string, target: PasteTarget): PasteResult {
  const platformKey = parsePlatformKey(text);
  if (platformKey) {
    // A server of the user's own may take a key of the same shape.
    const isForOwnServer = target === 'streamId' && hasUrlField(form.kind) && form.url !== '';
    return {
      form: pasteKey(isForOwnServer ? form : changeKind(form, platformKey.kind), platformKey.streamKey),
    };
  }

  const address = parseAddress(text);
  if (!('error' in address)) return { form: pasteAddress(form, address), address };

  const trimmedText = trimPastedText(text);
  const expectsKey = target !== 'url' && (form.kind !== 'srt' || getHost(form.url) !== '');
  if (expectsKey && !HAS_ADDRESS.test(trimmedText)) return { form: pasteKey(form, trimmedText) };

  // The URL field shows what is wrong with the text.
  const serverKind = isRtmpUrl(trimmedText) ? 'rtmp' : 'srt';
  const kind = hasUrlField(form.kind) ? form.kind : serverKind;
  return { form: { ...clearAutofilled(changeKind(form, kind)), url: text } };
}
