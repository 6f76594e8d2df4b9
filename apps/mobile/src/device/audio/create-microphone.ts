import type { CaptureRequest, Microphone, MicrophoneFault } from '@upbow/shared/device';

import { CleanupScope } from './cleanup-scope';

/** Adds cancellation and release-on-fault to a platform's asynchronous `openCapture`. */
export function createMicrophone(
  openCapture: (request: CaptureRequest, scope: CleanupScope) => Promise<void>,
  classifyError: (error: unknown) => MicrophoneFault,
): Microphone {
  return {
    startCapture(request) {
      const scope = new CleanupScope();
      const onFault = (fault: MicrophoneFault): void => {
        if (!scope.isClosed) {
          scope.close();
          request.onFault(fault);
        }
      };
      openCapture({ ...request, onFault }, scope).catch((error) => onFault(classifyError(error)));
      return () => scope.close();
    },
  };
}
