import '@expo/metro-runtime';
import '@/device/configure-zod';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createDevice } from '@/device';

const device = createDevice();

registerRootComponent(() => <App device={device} />);
