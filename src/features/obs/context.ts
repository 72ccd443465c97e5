import { createContext } from 'react';
import type { Buttons } from '../../stream/commands/buttons';
import type { Commands } from '../../stream/commands/commands';
import type { Destinations } from '../destinations/destinations';
import type { watchQrCodesWhileIdle } from '../destinations/import/qr-scanner';
import type { Obs } from './obs';

type Dependencies = Parameters<typeof watchQrCodesWhileIdle>[0] & {
  buttons: Pick<Buttons, 'swapCameras'>;
  commands: Commands;
  destinations: Destinations;
  obs: Obs;
};

export const ObsContext = createContext<Dependencies | undefined>(undefined);
