import { getLinkId } from 'stream-engine';
import { getMicrophoneAccess, listMicrophones, TEST_MICROPHONES } from '../../dev/device/audio/inputs';
import { getCapabilities } from '../../dev/device/cameras/capabilities';
import type { Environment } from '../../dev/environment/environment';
import { RELAY_NAMES, RELAY_PHONES } from '../../dev/environment/moblink-peers';
import { LINK_ADDRESSES, LINK_NAMES, listNetworks } from '../../dev/environment/networks';
import { TEST_DESTINATION } from './app';
import { launchCheckedPhone } from './checked-phone';

function applyLinks({ core, hardware, runtime }, environment: Environment) {
  const networks = listNetworks(environment);
  const relayNames = RELAY_NAMES.filter((name) => environment[name] !== 'off');
  core.emitEvent({ type: 'networks', networks });
  runtime.links.setRelays(relayNames.map((name) => ({ id: `relay:${name}`, name: RELAY_PHONES[name].name })));

  for (const name of [...LINK_NAMES, ...RELAY_NAMES]) {
    const network = networks.find(({ localAddress }) => localAddress === LINK_ADDRESSES[name]);
    const linkId = network ? getLinkId(network) : `relay:${name}`;
    hardware.ratesKbpsByLinkId[linkId] = environment[`${name}RateKbps`];
    if (environment[name] === 'cut') hardware.cutLinkIds.push(linkId);
  }
}

function applyCapture({ device, deviceState, hardware }, environment: Environment) {
  deviceState.stalledFacings = environment.stalledCameras;
  deviceState.cameraDelayMs = environment.areCamerasDelayed ? 1600 : 0;
  deviceState.listener.onMicrophones(listMicrophones(environment));
  deviceState.listener.onMicrophoneAccess(getMicrophoneAccess(environment));
  if (environment.isMicrophoneSilent) hardware.peakDbfs = -96;
  device.isHevcSupported.mockReturnValue(environment.supportsHevc);
  device.startEncoders.mockImplementation(async ({ videoCodec, videoBitrateKbps }) => {
    if (videoCodec === 'hevc') throw new Error('This browser cannot encode hevc');
    device.setVideoBitrate(videoBitrateKbps);
  });
}

/**
 * The checked phone in the dev page's `environment`, with a destination and the headset chosen. It knows the
 * links of `earlierEnvironment`.
 */
export async function launchEnvironmentPhone(environment: Environment, earlierEnvironment: Environment) {
  const phone = await launchCheckedPhone({
    capabilities: getCapabilities(environment),
    permissions: environment.permissions,
    freeBytes: environment.isDiskNearlyFull ? 100e6 : undefined,
  });
  const { id, name } = TEST_MICROPHONES.headset;
  await phone.runtime.settings.update({ microphone: { id, name } });
  await phone.runtime.destinations.saveDestination(TEST_DESTINATION);
  applyLinks(phone, earlierEnvironment);
  applyLinks(phone, environment);
  applyCapture(phone, environment);
  phone.deviceState.listener.onHeat(environment.heat);
  phone.setBattery(environment.battery);
  phone.setVisible(!environment.isScreenLocked);
  phone.system.setBackgroundStreaming.mockImplementation((isEnabled) =>
    phone.setBackgroundFailure(isEnabled && environment.isBackgroundRefused),
  );
  return phone;
}
