import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createPhoneServices } from './src/phone/phone-services';
import { App } from './src/shell/App';

const services = createPhoneServices();

registerRootComponent(() => <App services={services} />);
