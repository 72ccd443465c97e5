import type { AudioInput } from './inputs';

/** The sound card has a clock of its own. Samples beyond this backlog are dropped to keep lip sync. */
const MAX_BACKLOG_SECONDS = 0.06;

const WORKLET_SOURCE = `registerProcessor('capture', class extends AudioWorkletProcessor {
  process([[samples]]) {
    if (samples) this.port.postMessage(samples);
    return true;
  }
});`;

export async function openComputerMicrophone(sampleRateHz: number): Promise<AudioInput> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const context = new AudioContext({ sampleRate: sampleRateHz });
  await context.audioWorklet.addModule(`data:text/javascript,${encodeURIComponent(WORKLET_SOURCE)}`);
  const captureNode = new AudioWorkletNode(context, 'capture', { numberOfOutputs: 0 });
  context.createMediaStreamSource(stream).connect(captureNode);
  const backlog: number[] = [];
  captureNode.port.onmessage = ({ data }) => backlog.push(...data);

  return {
    readSamples: (sampleCount) => {
      const samples = new Float32Array(sampleCount);
      if (backlog.length >= sampleCount) samples.set(backlog.splice(0, sampleCount));
      backlog.splice(0, backlog.length - MAX_BACKLOG_SECONDS * sampleRateHz);
      return samples;
    },
    close: () => {
      for (const track of stream.getTracks()) track.stop();
      void context.close();
    },
  };
}
