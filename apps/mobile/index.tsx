import './global.css';

import { registerRootComponent } from 'expo';

import { createApp } from './src/app';
import { createDeviceServices } from './src/device/expo/create-device-services';

registerRootComponent(createApp(createDeviceServices()));
