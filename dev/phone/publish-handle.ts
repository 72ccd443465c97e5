import { router } from 'expo-router';
import type { Runtime } from '../../src/shell/runtime/runtime';
import { sendEnvironment } from '../device/media-client';
import { updateEnvironment } from '../environment/environment-store';
import { LOCAL_DESTINATION } from '../environment/local-receiver';
import { activityStore } from '../services/phone-activity';
import { pressBackButton } from '../services/system';
import { PHONE_READY_EVENT } from './phone-handle';
import { sharePairingWithRelays } from './share-pairing';

export function publishPhoneHandle(runtime: Runtime): void {
  const { destinations } = runtime;
  window.phone = {
    runtime,
    activity: activityStore,
    updateEnvironment: (changes) => updateEnvironment(changes).then(sendEnvironment),
    pressBackButton,
    openRoute: (route) => router.navigate(route),
    addLocalReceiver: async (overrides) => {
      const input = { ...LOCAL_DESTINATION, ...overrides };
      const existing = destinations.getState().find(({ name }) => name === input.name);
      await destinations.activateDestination(await destinations.saveDestination(input, existing?.id));
    },
  };
  sharePairingWithRelays(runtime.moblink.streamer);
  window.parent.dispatchEvent(new Event(PHONE_READY_EVENT));
}
