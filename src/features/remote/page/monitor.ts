import { Monitor, MonitorOff } from 'lucide';
import { createStore, watchDerived } from '../../../lib/state/store';
import { describeLevel, getLevelPct, getLevelTone, METER_FLOOR_DBFS } from '../../audio/level';
import type { PanelConnection } from './connection';
import { getElement, renderButton, setText } from './dom';
import { startVideoConnection } from './video-connection';

export function mountVideo({ events, status, openVideoSocket }: PanelConnection): void {
  const isRequested = createStore(() => false);
  let stopVideo: (() => void) | undefined;

  function setVideoRunning(isRunning: boolean): void {
    stopVideo?.();
    if (!isRunning) return;
    stopVideo = startVideoConnection({
      video: getElement<HTMLVideoElement>('#video'),
      openSocket: openVideoSocket,
      onStatus: (text) => setText(getElement('#video-status'), text),
    });
  }

  watchDerived(isRequested.getState, (isShown) => {
    getElement('#video-frame').hidden = !isShown;
    renderButton('#video-button', {
      label: isShown ? 'Hide picture' : 'Show picture',
      icon: isShown ? MonitorOff : Monitor,
      onClick: () => isRequested.setState(!isShown),
    });
  });
  watchDerived(() => isRequested.getState() && status.getState().phase === 'connected', setVideoRunning);
  status.subscribe(({ phase }) => {
    if (phase === 'signedOut') isRequested.setState(false);
  });
  events.on('message', (message) => {
    if (message.type === 'state') getElement('#off-air').hidden = message.onAir.isLive;
  });
}

export function mountLevelMeter({ events }: PanelConnection): void {
  const meter = getElement('#level-meter');
  let levelDbfs = METER_FLOOR_DBFS;
  let isMuted = false;

  events.on('message', (message) => {
    if (message.type === 'state') isMuted = message.isMuted || message.isPrivate;
    if (message.type === 'audioLevel') levelDbfs = message.levelDbfs;
    meter.setAttribute('aria-valuenow', String(getLevelPct(levelDbfs)));
    meter.style.setProperty('--level', `${getLevelPct(levelDbfs)}%`);
    meter.dataset.tone = getLevelTone(levelDbfs, isMuted);
    setText(getElement('#level-text'), isMuted ? 'Muted' : describeLevel(levelDbfs));
  });
}
