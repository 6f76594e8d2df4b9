import type { RefCallBack } from 'react-hook-form';

export interface InputProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  /** Lets the form focus a text field that failed validation, which scrolls it into view. */
  ref?: RefCallBack;
}
