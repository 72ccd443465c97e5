import type { Chat } from '../../features/chat/chat';
import type { Obs } from '../../features/obs/obs';
import { createDerivedStore } from '../../lib/state/store';
import { type Commands, createCommands } from '../../stream/commands/commands';
import type { Overlay } from '../../stream/commands/control-state';
import type { CrewMessages } from '../../stream/notices/crew-messages';
import type { StreamFeatures } from './stream-features';

const CHAT_OVERLAY_ID = 'chat';

type Dependencies = Pick<
  StreamFeatures,
  | 'broadcast'
  | 'browserSources'
  | 'cameraManager'
  | 'dataBudget'
  | 'links'
  | 'pipLayout'
  | 'privacy'
  | 'recorder'
  | 'settings'
  | 'webLayers'
> & { crewMessages: CrewMessages; obs: Obs };

export function bindCommands(dependencies: Dependencies, chat: Chat): Commands {
  const { broadcast, browserSources, cameraManager, pipLayout, privacy, recorder, settings } = dependencies;

  function listOverlays(): Overlay[] {
    const { isAvailable, isShown } = chat.overlay.getState();
    const sources = browserSources.getState().map(({ id, name, enabled }) => ({ id, name, enabled }));
    return isAvailable ? [{ id: CHAT_OVERLAY_ID, name: 'Chat', enabled: isShown }, ...sources] : sources;
  }

  const controls = createDerivedStore(() => ({
    mainCamera: pipLayout.getState().mainCamera,
    isMuted: privacy.getState().isMuted,
    isPipActive: cameraManager.selection.getState().isPipActive,
    isPrivate: privacy.getState().isEnabled,
    isRecording: recorder.shouldRecord.getState(),
    maxBitrateKbps: settings.getState().videoBitrateMaxKbps,
    overlays: listOverlays(),
  }));

  return createCommands(controls, {
    startStream: broadcast.startStream,
    stopStream: broadcast.stopStream,
    startRecording: recorder.startRecording,
    stopRecording: recorder.stopRecording,
    setMainCamera: (mainCamera) => void pipLayout.update({ mainCamera }),
    setPrivacy: privacy.setEnabled,
    setMute: privacy.setMuted,
    setPip: cameraManager.setPipEnabled,
    setOverlay: (id, enabled) =>
      id === CHAT_OVERLAY_ID ? chat.setOverlayShown(enabled) : browserSources.setEnabled(id, enabled),
    reloadOverlay: dependencies.webLayers.reloadLayer,
    setMaxBitrate: (videoBitrateMaxKbps) => {
      if (settings.findError({ videoBitrateMaxKbps })) return 'bitrateOutOfRange';
      void settings.update({ videoBitrateMaxKbps });
      return undefined;
    },
    setObsScene: dependencies.obs.setScene,
    setObsStreaming: dependencies.obs.setStreaming,
    reopenObsSources: dependencies.obs.reopenMediaSources,
    setLinkMode: (linkId, mode) => {
      const { plan } = dependencies.dataBudget;
      const modes = { ...plan.getState().modes, [linkId]: mode };
      if (!dependencies.links.getState().some(({ id }) => id === linkId)) return 'linkNotFound';
      if (plan.findError({ modes })) return 'lastLink';
      void plan.update({ modes });
      return undefined;
    },
    showMessage: dependencies.crewMessages.addMessage,
  });
}
