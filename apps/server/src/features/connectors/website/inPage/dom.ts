export interface Dom {
  idOf(node: Node): number;
  elementOf(id: number): HTMLElement | undefined;
  /** The element and those above it, through shadow roots and slots. */
  lineage(element: Element): Element[];
  /** Every element in reading order, through shadow roots. It also starts a fresh reading. */
  survey(): Element[];
  isShown(element: Element): boolean;
  textOf(element: Element): string;
  /** The values of some attributes, as one text. */
  attributes(element: Element, ...names: string[]): string;
  labelOf(element: Element): string;
  isIcon(element: Element): boolean;
  elementAt(x: number, y: number): Element | undefined;
}

export function createDom(): Dom {
  const MOST_ELEMENTS = 40_000;
  const LONGEST_TEXT = 30_000;
  const UNREAD = 'script,style,noscript,template,svg,select,textarea,iframe,object,head';
  const ICON = 'mat-icon,[class*=material-icons],[class*=material-symbols]';

  const ids = new WeakMap<Node, number>();
  const elements: WeakRef<Node>[] = [];
  // Ids start anywhere, so that one from an earlier page names nothing here.
  const firstId = Math.floor(Math.random() * 2 ** 40);
  let texts = new Map<Element, string>();

  function childrenOf(element: Element): Node[] {
    const assigned = element instanceof HTMLSlotElement ? element.assignedNodes() : [];
    return assigned.length > 0 ? assigned : [...(element.shadowRoot ?? element).childNodes];
  }

  const parentOf = ({ assignedSlot, parentElement, parentNode }: Element): Element | null =>
    assignedSlot ?? parentElement ?? (parentNode instanceof ShadowRoot ? parentNode.host : null);

  function isShown(element: Element): boolean {
    if (element.checkVisibility({ visibilityProperty: true })) return true;
    const parent = parentOf(element);
    return parent !== null && getComputedStyle(element).display === 'contents' && isShown(parent);
  }

  /** What is hidden is left out, unless the whole element is, as an item of a closed menu is. */
  function textOf(element: Element): string {
    const known = texts.get(element);
    if (known !== undefined) return known;
    const shown = isShown(element);
    const pieces = childrenOf(element).map((child) => {
      if (child instanceof Text) return child.data.replace(/\s+/g, ' ');
      if (child instanceof HTMLSelectElement) return `\n${child.selectedOptions[0]?.label ?? ''}\n`;
      if (!(child instanceof Element) || child.matches(`${UNREAD},${ICON}`)) return '';
      if (shown && !isShown(child)) return '';
      const inline = child.localName !== 'br' && getComputedStyle(child).display === 'inline';
      return inline ? ` ${textOf(child)} ` : `\n${textOf(child)}\n`;
    });
    const joined = pieces.join('').replace(/\s+/g, (gap) => (gap.includes('\n') ? '\n' : ' '));
    const text = joined.trim().slice(0, LONGEST_TEXT);
    texts.set(element, text);
    return text;
  }

  const attributes: Dom['attributes'] = (element, ...names) =>
    names.flatMap((name) => element.getAttribute(name)?.slice(0, 200) || []).join(' ');

  return {
    isShown,
    textOf,
    attributes,
    isIcon: (element) => element.matches(ICON),
    idOf(element) {
      if (!ids.has(element)) ids.set(element, firstId + elements.push(new WeakRef(element)) - 1);
      return ids.get(element)!;
    },
    elementOf(id) {
      const element = elements[id - firstId]?.deref();
      return element?.isConnected ? (element as HTMLElement) : undefined;
    },
    lineage(element) {
      const found: Element[] = [];
      for (let each: Element | null = element; each; each = parentOf(each)) found.push(each);
      return found;
    },
    survey() {
      texts = new Map();
      const found: Element[] = [];
      const visit = (node: Node | null): void => {
        if (!(node instanceof Element) || found.length >= MOST_ELEMENTS) return;
        found.push(node);
        if (!node.matches(UNREAD)) childrenOf(node).forEach(visit);
      };
      visit(document.body);
      return found;
    },
    labelOf(element) {
      const root = element.getRootNode() as Document | ShadowRoot;
      const named = attributes(element, 'aria-labelledby')
        .split(' ')
        .flatMap((id) => root.getElementById(id) ?? [])
        .map(textOf);
      const tips = ['title', 'data-tooltip', 'data-original-title', 'data-bs-title', 'mattooltip'];
      const own = ['aria-label', 'alt', ...tips].map((name) => attributes(element, name));
      const drawn = element.localName === 'svg' && element.querySelector('title')?.textContent;
      return [...new Set([...named, ...own, drawn])].filter(Boolean).join(' ').slice(0, 300);
    },
    elementAt(x, y) {
      let found = document.elementFromPoint(x, y);
      for (let inner; (inner = found?.shadowRoot?.elementFromPoint(x, y)) && inner !== found;)
        found = inner;
      return found ?? undefined;
    },
  };
}
