import { useEffect, useRef, useState } from "react";

/**
 * Returns `value` one frame late, and `initialValue` in the first frame. Unlike a deferred value,
 * it cannot be held back by a stream of urgent updates, such as those of a batch upload.
 */
export function useNextFrameValue<Value>(value: Value, initialValue: Value): Value {
  const [currentValue, setCurrentValue] = useState(initialValue);
  const latestValue = useRef(value);

  useEffect(() => {
    latestValue.current = value;
    // A newer value does not cancel the request: one in every frame would stop all updates.
    requestAnimationFrame(() => setCurrentValue(() => latestValue.current));
  }, [value]);

  return currentValue;
}
