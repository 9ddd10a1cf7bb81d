import { createAgent } from './agent';
import { createControlReader } from './controls';
import { createDom } from './dom';
import { createFieldReader } from './fields';
import { createFrameReader } from './reader';
import { createRowFinder } from './rows';
import { startWatch } from './watch';

// These functions reach the page as text. So each may use only its arguments and the page's globals,
// and keeps its constants inside it.
export const agentSource = `(() => {
  // tsx wraps functions in this helper when the server runs from source.
  const __name = (named) => named;
  const dom = (${createDom})();
  const watch = (${startWatch})();
  const controls = (${createControlReader})(dom, watch);
  const read = (${createFrameReader})(dom, controls, (${createFieldReader})(dom), ${createRowFinder});
  return (${createAgent})(dom, watch, controls, read);
})()`;
