import type { CDPSession } from 'playwright-core';

import { within } from './within';
import { LIMITS } from '../view/limits';

/** A script can change a form's address, and a redirect can pass its content on. This sees where it goes. */
export class FormWatch {
  /** Asked for each form that is sent, with the values in it. */
  allows: (address: string, values: string[]) => boolean = () => true;

  async start(devtools: CDPSession): Promise<void> {
    devtools.on('Fetch.requestPaused', ({ requestId, request: { url, postData = '' } }) => {
      const values = [
        ...new URLSearchParams(postData).values(),
        ...new URL(url).searchParams.values(),
        ...postData.split('\r\n'),
      ];
      within(
        LIMITS.requestMs,
        this.allows(url, values)
          ? devtools.send('Fetch.continueRequest', { requestId })
          : devtools.send('Fetch.failRequest', { requestId, errorReason: 'Aborted' })
      );
    });
    await devtools.send('Fetch.enable', { patterns: [{ resourceType: 'Document' }] });
  }
}
