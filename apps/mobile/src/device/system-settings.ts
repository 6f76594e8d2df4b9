import type { Device } from '@upbow/shared/device';
import * as Linking from 'expo-linking';

export const openSettings: Device['openSettings'] = () => void Linking.openSettings();
