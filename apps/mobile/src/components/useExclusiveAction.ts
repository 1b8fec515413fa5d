import { useRef, useState } from 'react';

interface ExclusiveAction {
  isRunning: boolean;
  runAction: () => void;
}

/** Wraps `action` so that calls are ignored while a promise that it returned is pending. */
export function useExclusiveAction(action: () => unknown): ExclusiveAction {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the state update has rendered.
  const isRunningRef = useRef(false);

  function updateIsRunning(value: boolean): void {
    isRunningRef.current = value;
    setIsRunning(value);
  }

  function runAction(): void {
    if (isRunningRef.current) return;
    const result = action();
    if (result instanceof Promise) {
      updateIsRunning(true);
      void result.finally(() => updateIsRunning(false));
    }
  }

  return { isRunning, runAction };
}
