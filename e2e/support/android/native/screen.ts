import { commands } from './host';

// Fabric's side of rendering: a tree of views that is never laid out or drawn.

interface View {
  tag: number;
  type: string;
  props: Record<string, any>;
  children: View[];
  fiber: unknown;
}

export const frame = { x: 0, y: 0, width: 390, height: 844 };
const insets = { top: 29, right: 0, bottom: 24, left: 0 };
const { width, height } = frame;

let roots: View[] = [];
let dispatch: (fiber: unknown, type: string, event: object) => void;
const laidOut = new Set<number>();

const send = (view: View, type: string, event: object) =>
  dispatch(view.fiber, type, { target: view.tag, ...event });

const isHidden = ({ props }: View) =>
  props.importantForAccessibility === 'no-hide-descendants' ||
  props.display === 'none' ||
  props.activityState === 0;

const shownAmong = (views: View[]): View[] =>
  views
    .filter((view) => !isHidden(view))
    .flatMap((view) => [
      view,
      ...shownAmong(view.type === 'RNSScreenStack' ? view.children.slice(-1) : view.children),
    ]);

const textOf = ({ type, props, children }: View): string =>
  type === 'RCTRawText' ? props.text : children.map(textOf).join('');
const nameOf = (view: View) => view.props.accessibilityLabel ?? textOf(view);

function layOut() {
  for (const view of shownAmong(roots)) {
    if (laidOut.has(view.tag)) continue;
    laidOut.add(view.tag);
    if (view.props.onLayout) send(view, 'topLayout', { layout: frame });
    if (view.type === 'RNCSafeAreaProvider') send(view, 'topInsetsChange', { frame, insets });
  }
}

const clone = (view: View, props?: object, children = [...view.children]): View => ({
  ...view,
  props: { ...view.props, ...props },
  children,
});

globalThis.nativeFabricUIManager = {
  createNode: (tag, type, _root, props, fiber) => clone({ tag, type, fiber } as View, props, []),
  cloneNodeWithNewProps: (view, props) => clone(view, props),
  cloneNodeWithNewChildren: (view) => clone(view, {}, []),
  cloneNodeWithNewChildrenAndProps: (view, props) => clone(view, props, []),
  appendChild: (parent: View, child: View) => parent.children.push(child),
  createChildSet: () => [],
  appendChildToSet: (set: View[], child: View) => set.push(child),
  completeRoot(_root: number, set: View[]) {
    roots = set;
    setTimeout(layOut);
  },
  registerEventHandler: (handler: typeof dispatch) => (dispatch = handler),
  measure: (_view, done) => done(0, 0, width, height, 0, 0),
  measureInWindow: (_view, done) => done(0, 0, width, height),
  // FlashList places its rows absolutely, and draws as many as fit.
  measureLayout: ({ props }: View, _parent, _failed, done) =>
    done(0, 0, width, props.position === 'absolute' ? 76 : height),
  setIsJSResponder() {},
  setNativeProps() {},
  dispatchCommand() {},
};

const find = (matches: (view: View) => boolean) => shownAmong(roots).findLast(matches);
let events = 0;

Object.assign(commands, {
  read: () =>
    shownAmong(roots)
      .filter(({ type }) => type === 'RCTText')
      .map(textOf)
      .join('\n'),

  /** Resolves once a frame has gone by with nothing new to draw, unless something is animated. */
  async settle() {
    for (let frames = 0, seen; frames < 10 && seen !== roots; frames++) {
      seen = roots;
      await new Promise((drawn) => requestAnimationFrame(drawn));
    }
  },

  countPaddedFrom: (y: number) =>
    shownAmong(roots).filter(({ props }) => props.paddingBottom === height - y).length,

  /** False while there is no such control to press. */
  press(name: string) {
    const control = find(
      (view) =>
        view.props.focusable &&
        !view.props.accessibilityState?.disabled &&
        nameOf(view).includes(name)
    );
    if (!control) return false;
    // Each at another spot, or it would count as a double tap.
    const spot = { pageX: 0, pageY: (++events * 40) % height };
    const touch = { ...spot, identifier: 0, target: control.tag, timestamp: Date.now() };
    send(control, 'topTouchStart', { ...touch, touches: [touch], changedTouches: [touch] });
    send(control, 'topTouchEnd', { ...touch, touches: [], changedTouches: [touch] });
    return true;
  },

  fill(label: string, text: string) {
    const input = find((view) => view.type === 'AndroidTextInput' && nameOf(view) === label);
    if (input) send(input, 'topChange', { text, eventCount: ++events });
    return input !== undefined;
  },
});
