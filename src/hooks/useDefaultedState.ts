import { useState } from 'react';

/** State that starts at `defaultValue`, and returns to it whenever the default changes. */
export function useDefaultedState<Value>(defaultValue: Value): [Value, (value: Value) => void] {
  const [value, setValue] = useState(defaultValue);
  const [previousDefault, setPreviousDefault] = useState(defaultValue);
  if (defaultValue !== previousDefault) {
    setPreviousDefault(defaultValue);
    setValue(defaultValue);
  }
  return [value, setValue];
}
