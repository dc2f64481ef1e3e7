import { useEffect, useRef } from 'react';
import { useErrorToast } from './useErrorToast';

/** Returns a handler that shows an error in a toast if the component that would have shown it has unmounted. */
export function useLateErrorToast(): (error: Error) => void {
  const showErrorToast = useErrorToast();
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return error => {
    if (!isMountedRef.current) {
      showErrorToast(error);
    }
  };
}
