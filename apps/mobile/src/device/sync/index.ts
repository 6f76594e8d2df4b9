import type { SyncAdapters } from '@upbow/shared/device';
import { platformSchema } from '@upbow/shared/protocol';
import { Platform } from 'react-native';

import { cryptography } from './cryptography';
import { createNetwork } from './network';
import { secrets } from './secrets';
import { getDefaultServerUrl } from './server-url';

export function createSyncAdapters(): SyncAdapters {
  return {
    network: createNetwork(),
    secrets,
    cryptography,
    platform: platformSchema.parse(Platform.OS),
    defaultServerUrl: getDefaultServerUrl(),
    allowsPlainHttp: __DEV__,
  };
}
