import { type ObsConfig, parseObsAddress } from '../destinations/address/obs-address';
import { parseAddress } from '../destinations/address/parse-address';

/** Reads an OBS address, OBS's QR code or a Moblin link. */
export function parseObsText(text: string): ObsConfig | undefined {
  const address = parseAddress(text);
  return 'error' in address ? parseObsAddress(text) : address.obs;
}
