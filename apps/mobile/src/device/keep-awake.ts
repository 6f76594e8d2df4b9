import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export function keepScreenAwake(): () => void {
  const tag = randomUUID();
  // The system may refuse, for example in battery saver mode. The screen then dims as usual.
  const activation = activateKeepAwakeAsync(tag).catch(() => undefined);
  return () => {
    activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  };
}
