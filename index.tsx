import '@expo/metro-runtime';
import { attempt } from 'es-toolkit';
import { registerRootComponent } from 'expo';
import { phoneLibraries } from './src/phone/libraries/phone-libraries';
import { createPhoneServices } from './src/phone/phone-services';
import { App } from './src/shell/App';
import { ServicesFailureScreen } from './src/shell/ServicesFailureScreen';

const [error, services] = attempt(() => createPhoneServices(phoneLibraries));

registerRootComponent(() =>
  services ? <App services={services} /> : <ServicesFailureScreen error={error} />,
);
