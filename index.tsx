import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { createPhoneServices } from './src/phone/phone-services';

const services = createPhoneServices();

registerRootComponent(() => <App services={services} />);
