import { transfer } from 'comlink';
import type { DeviceLayer, MicrophoneConfig } from 'stream-engine';
import { mediaWorker } from '../media-client';
import { type ComputerMicrophone, openComputerMicrophone } from './computer-microphone';
import { COMPUTER_MICROPHONE } from './inputs';

/** Selects the media worker's audio input. Only a page can open the computer's microphone. */
export function createMicrophone(): Pick<DeviceLayer, 'startMicrophone' | 'stopMicrophone' | 'setMuted'> {
  let latestConfig: MicrophoneConfig | undefined;
  let computerMicrophone: ComputerMicrophone | undefined;

  return {
    startMicrophone: async (config) => {
      latestConfig = config;
      const usesComputer = config.microphoneId === COMPUTER_MICROPHONE.id;
      const opened = usesComputer ? await openComputerMicrophone(config.sampleRateHz) : undefined;
      if (latestConfig !== config) return opened?.close();
      computerMicrophone?.close();
      computerMicrophone = opened;
      await mediaWorker.startAudioInput(config, opened && transfer(opened.port, [opened.port]));
    },
    stopMicrophone: () => {
      latestConfig = undefined;
      computerMicrophone?.close();
      computerMicrophone = undefined;
      void mediaWorker.stopAudioInput();
    },
    setMuted: (isMuted) => void mediaWorker.setMuted(isMuted),
  };
}
