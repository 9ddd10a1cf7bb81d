/** What a page's own scripts do that its markup does not show. */
export interface Watch {
  listensForClicks(element: Element): boolean;
  isStirring(): boolean;
  /** What the page has made addresses for, oldest first. */
  blobs: Blob[];
}

/** Runs before the page's own scripts. */
export function startWatch(): Watch {
  const SHORT_TIMER_MS = 2500;
  const CALM_MS = 100;
  /** A longer chain of timers is a clock or an animation, and not work that will end. */
  const LONGEST_CHAIN = 3;
  const MOST_BLOBS = 50;

  const clickable = new WeakSet<EventTarget>();
  const timers = new Set<number | undefined>();
  let chain = 0;
  let changedAt = 0;
  const watch: Watch = {
    listensForClicks: (element) => clickable.has(element),
    isStirring: () => timers.size > 0 || performance.now() - changedAt < CALM_MS,
    blobs: [],
  };

  const observer = new MutationObserver(() => (changedAt = performance.now()));
  const observe = (root: Node): void => observer.observe(root, { childList: true, subtree: true });
  observe(document);

  const { attachShadow } = Element.prototype;
  Element.prototype.attachShadow = function (options) {
    const root = attachShadow.call(this, { ...options, mode: 'open' });
    observe(root);
    return root;
  };

  const { addEventListener } = EventTarget.prototype;
  EventTarget.prototype.addEventListener = function (type, ...rest) {
    if (/^(click|mouseenter)$/.test(type) && this instanceof Element) clickable.add(this);
    addEventListener.call(this, type, ...rest);
  };

  const { setTimeout: start, clearTimeout: clear, open } = window;
  window.setTimeout = (task, ms = 0, ...rest) => {
    if (typeof task !== 'function' || ms > SHORT_TIMER_MS) return start(task, ms, ...rest);
    const link = chain + 1;
    const timer = start(() => {
      timers.delete(timer);
      chain = link;
      try {
        task.apply(window, rest);
      } finally {
        chain = 0;
      }
    }, ms);
    if (link <= LONGEST_CHAIN) timers.add(timer);
    return timer;
  };
  window.clearTimeout = (timer) => {
    timers.delete(timer);
    clear(timer);
  };

  const { createObjectURL } = URL;
  URL.createObjectURL = (source) => {
    const mayBeFile =
      source instanceof Blob && !/^(image|video|audio|font)|script/.test(source.type);
    if (mayBeFile && watch.blobs.length < MOST_BLOBS) watch.blobs.push(source);
    return createObjectURL(source);
  };
  // The blob is in hand, and showing it would only take the page away.
  window.open = (url, ...rest) => (String(url).startsWith('blob:') ? null : open(url, ...rest));
  navigation.addEventListener('navigate', (event) => {
    if (event.destination.url.startsWith('blob:') && event.downloadRequest === null)
      event.preventDefault();
  });

  window.print = () => undefined;
  return watch;
}
