const WORKLET_SOURCE = `registerProcessor('capture', class extends AudioWorkletProcessor {
  process([[samples]]) {
    if (samples) this.port.postMessage(samples);
    return true;
  }
});`;

export interface ComputerMicrophone {
  /** Delivers mono samples as `Float32Array`s, straight from the audio thread. */
  port: MessagePort;
  close(): void;
}

export async function openComputerMicrophone(sampleRateHz: number): Promise<ComputerMicrophone> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const context = new AudioContext({ sampleRate: sampleRateHz });
  await context.audioWorklet.addModule(`data:text/javascript,${encodeURIComponent(WORKLET_SOURCE)}`);
  const captureNode = new AudioWorkletNode(context, 'capture', { numberOfOutputs: 0 });
  context.createMediaStreamSource(stream).connect(captureNode);

  return {
    port: captureNode.port,
    close: () => {
      for (const track of stream.getTracks()) track.stop();
      void context.close();
    },
  };
}
