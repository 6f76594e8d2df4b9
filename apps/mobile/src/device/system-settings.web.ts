import type { Device } from '@upbow/shared/device';

export const openSettings: Device['openSettings'] = null;
