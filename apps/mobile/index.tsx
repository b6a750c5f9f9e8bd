import './global.css';

import { registerRootComponent } from 'expo';

import { App } from './src/app';
import { createDeviceServices } from './src/device/expo/create-device-services';

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
