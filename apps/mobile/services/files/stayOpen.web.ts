import type { Account } from '@docvault/core';
import type { Drive } from '@docvault/core/drive';

/** Has the browser ask before it leaves a page that alone can read some picked files. */
export function stayOpen({ ended }: Account, { queue, preparing }: Drive): void {
  function warn(event: BeforeUnloadEvent): void {
    if (preparing.getState() > 0 || queue.count('preparing') > 0) event.preventDefault();
  }
  window.addEventListener('beforeunload', warn, { signal: ended });
}
