import { type ComponentType, createElement } from 'react';
import type { CameraBridge } from 'stream-engine/native';
import type { Views } from '../../services/services';
import type { PhoneLibraries } from '../libraries/phone-libraries';
import { Preview } from './Preview';
import { RemoteImage } from './RemoteImage';
import { WebTile } from './WebTile';

function bindProps<Props, BoundProps extends object>(
  component: ComponentType<NoInfer<Props & BoundProps>>,
  boundProps: BoundProps,
): ComponentType<Props> {
  return (props: Props) => createElement(component, { ...props, ...boundProps });
}

/** Call it once per launch, because each call makes new component types. */
export function createViews(libraries: PhoneLibraries, cameraBridge: CameraBridge): Views {
  return {
    Preview: bindProps(Preview, { libraries, cameraBridge }),
    RemoteImage: bindProps(RemoteImage, { libraries }),
    WebTile: bindProps(WebTile, { libraries }),
  };
}
