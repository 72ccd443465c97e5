import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { PHONE_FRAME_NAME } from './phone/phone-handle';

// The page loads this entry again in an iframe, which gives the app a window of a phone's size.
const Root = lazy(() =>
  window.name === PHONE_FRAME_NAME ? import('./phone/PhoneScreen') : import('./page/DevPage'),
);

registerRootComponent(() => <Root />);
