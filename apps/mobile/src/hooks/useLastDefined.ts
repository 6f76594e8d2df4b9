import { useState } from 'react';

/** Keeps a screen's subject on display while the screen closes because the subject was removed. */
export function useLastDefined<Value>(value: Value): Value {
  const [lastValue, setLastValue] = useState(value);
  if (value && value !== lastValue) {
    setLastValue(value);
  }
  return value ?? lastValue;
}
