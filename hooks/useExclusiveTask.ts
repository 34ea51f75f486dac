import { useRef } from 'react';

import { runDetached } from '@/lib/logger';

/** Ignores a task while another is pending, so a double tap opens one system sheet. */
export function useExclusiveTask(): (task: () => Promise<void>) => void {
  const isPendingRef = useRef(false);
  return (task) => {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    const completion = task().finally(() => {
      isPendingRef.current = false;
    });
    runDetached(task.name, completion);
  };
}
