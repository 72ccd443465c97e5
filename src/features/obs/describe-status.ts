import type { ObsStatus } from './obs-connection';

interface StatusDescription {
  text: string;
  tone: 'good' | 'warning' | 'textMuted';
}

export function describeStatus(status: ObsStatus): StatusDescription {
  const { connection, isOutputActive, isStreaming, sceneName } = status;
  if (connection === 'connected')
    return isStreaming
      ? { text: `Streaming · ${sceneName}`, tone: 'good' }
      : { text: `${isOutputActive ? 'Reconnecting' : 'Not streaming'} · ${sceneName}`, tone: 'warning' };
  if (connection === 'wrongPassword') return { text: 'Wrong password', tone: 'warning' };
  if (connection === 'offline')
    return { text: sceneName === undefined ? 'No answer' : `No answer · was ${sceneName}`, tone: 'warning' };
  return { text: 'Connecting', tone: 'textMuted' };
}
