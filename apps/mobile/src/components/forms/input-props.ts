export interface InputProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}
