import { pick } from 'es-toolkit';
import type { AudioPort, AudioPortKind } from 'stream-engine';
import { createDerivedStore, createStore, type ReadonlyStore } from '../../lib/state/store';
import type { StoredDocument } from '../../lib/storage/stored-document';
import type { DeviceType, SpeechSettings } from './speech-settings';

const HEADPHONE_PORT_KINDS: AudioPortKind[] = ['wired', 'usb', 'bluetooth'];
/** Android names a wired output after the phone's model. */
const WIRED_OUTPUT_NAME = 'Wired device';

export interface AudioOutput extends AudioPort {
  /** Undefined until the user says, because neither system's audio route tells a speaker from headphones. */
  deviceType: DeviceType | undefined;
}

/** The connected outputs that may be headphones. */
export interface AudioOutputs extends ReadonlyStore<AudioOutput[]> {
  /** Stored for a Bluetooth device. A cable's id is that of its socket or adapter, so its type lasts until it is unplugged. */
  setDeviceType(output: AudioPort, deviceType: DeviceType): void;
}

export function trackAudioOutputs(
  microphone: ReadonlyStore<{ outputs: AudioPort[] }>,
  settings: StoredDocument<SpeechSettings>,
): AudioOutputs {
  const ports = createDerivedStore(() =>
    microphone.getState().outputs.filter(({ kind }) => HEADPHONE_PORT_KINDS.includes(kind)),
  );
  const cableTypes = createStore<Record<string, DeviceType>>(() => ({}));

  function getDeviceType({ id, kind }: AudioPort): DeviceType | undefined {
    if (kind !== 'bluetooth') return cableTypes.getState()[id];
    const { bluetoothTypes, isBluetoothSpeaker } = settings.getState();
    return bluetoothTypes[id] ?? (isBluetoothSpeaker ? 'speaker' : undefined);
  }

  function createOutput(port: AudioPort): AudioOutput {
    const name = port.kind === 'wired' ? WIRED_OUTPUT_NAME : port.name;
    return { ...port, name, deviceType: getDeviceType(port) };
  }

  ports.subscribe((connectedPorts) => {
    const connectedIds = connectedPorts.map(({ id }) => id);
    cableTypes.setState((types) => pick(types, connectedIds), true);
  });

  return {
    ...createDerivedStore(() => ports.getState().map(createOutput)),
    setDeviceType: ({ id, kind }, deviceType) => {
      if (kind !== 'bluetooth') return cableTypes.setState({ [id]: deviceType });
      void settings.update({ bluetoothTypes: { ...settings.getState().bluetoothTypes, [id]: deviceType } });
    },
  };
}
