import { createContext } from 'react';
import type { Store } from '../../../lib/state/store';
import type { CameraService } from '../../../services/camera-service';
import type { DiscoveryService } from '../../../services/discovery-service';
import type { Buttons } from '../../../stream/commands/buttons';
import type { Session } from '../../../stream/session';
import type { DataBudget } from '../../links/data-budget';
import type { LinkList } from '../../links/link-list';
import type { Moblink } from '../moblink';

interface Dependencies {
  buttons: Buttons;
  cameras: CameraService;
  dataBudget: DataBudget;
  discovery: DiscoveryService;
  isIdleCapturePaused: Store<boolean>;
  links: LinkList;
  moblink: Moblink;
  session: Session;
}

export const MoblinkContext = createContext<Dependencies | undefined>(undefined);
