import { createContext } from 'react';
import type { CoreClient } from 'stream-engine';
import type { CameraService } from '../../services/camera-service';
import type { Broadcast } from '../../stream/broadcast';
import type { Buttons } from '../../stream/commands/buttons';
import type { Session } from '../../stream/session';
import type { LinkList } from '../links/link-list';
import type { Destinations } from './destinations';

interface Dependencies {
  broadcast: Broadcast;
  buttons: Pick<Buttons, 'swapCameras'>;
  cameras: CameraService;
  core: CoreClient;
  destinations: Destinations;
  links: LinkList;
  session: Session;
}

export const DestinationsContext = createContext<Dependencies | undefined>(undefined);
