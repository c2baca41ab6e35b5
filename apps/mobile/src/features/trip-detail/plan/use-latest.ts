import { useLayoutEffect, useRef, type RefObject } from 'react';

/** A ref to the last rendered `value`, for event handlers that must keep their identity. */
export function useLatest<Value>(value: Value): RefObject<Value> {
  const valueRef = useRef(value);
  useLayoutEffect(() => {
    valueRef.current = value;
  });
  return valueRef;
}
