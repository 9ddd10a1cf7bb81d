import type { Dom } from './dom';
import type { Watch } from './watch';
import type { Control } from '../view/view';

type Placed = 'id' | 'frame' | 'position' | 'heading' | 'form' | 'row' | 'column';

export interface ControlReader {
  isControl(element: Element): boolean;
  describe(element: Element): Omit<Control, Placed>;
}

export function createControlReader(dom: Dom, watch: Watch): ControlReader {
  const DECLARED = `a[href],area[href],button,summary,input:is([type=submit],[type=button],[type=image]),
    [role=button],[role=link],[role=tab],[role^=menuitem],[role=option],[role=treeitem],[role=combobox]:not(input,select)`;
  const NEVER =
    'body,main,form,table,tbody,ul,nav,input,select,textarea,iframe,:has(h1,nav,table,form)';
  const ZONES: [Control['zone'], string][] = [
    ['dialog', 'dialog,[role$=dialog],[aria-modal=true],.modal,.drawer,.overlay'],
    ['main', 'main,article,tr,[role=main],:is(section,li,[class*=card]) > :is(header,footer)'],
    ['footer', 'footer,[role=contentinfo],#footer'],
    ['menu', 'nav,header,aside,[role=navigation],[role=banner]'],
  ];
  const MARKS = ['class', 'id', 'name', 'rel', 'icon', 'data-icon', 'data-testid', 'data-action'];
  const LONGEST_TEXT = 300;

  const hasHandCursor = (element: Element | null): boolean =>
    element !== null && getComputedStyle(element).cursor === 'pointer';

  function ownText(element: Element): string {
    if (element instanceof HTMLInputElement) return element.value;
    const inner = [...element.querySelectorAll(DECLARED)].map(dom.textOf);
    return inner.reduce((rest, each) => rest.replace(each, ''), dom.textOf(element)).trim();
  }

  function isControl(element: Element): boolean {
    // A column's header only sorts.
    if (element.closest('thead,[role=columnheader],tr:not(:has(td))')) return false;
    if (element.matches(DECLARED)) return true;
    if (element instanceof HTMLLabelElement)
      return element.control?.matches('[type=radio]') ?? false;
    const scripted =
      watch.listensForClicks(element) ||
      element.hasAttribute('onclick') ||
      Boolean((element as HTMLElement).onclick) ||
      (hasHandCursor(element) && !hasHandCursor(dom.lineage(element)[1] ?? null));
    if (!scripted || element.matches(NEVER) || element.parentElement?.closest('a[href],button'))
      return false;
    // What has nothing to say beside the controls in it only listens on their behalf.
    const { length } = ownText(element);
    return length <= LONGEST_TEXT && (length > 0 || !element.querySelector(DECLARED));
  }

  function hrefOf(element: Element): string | undefined {
    if (!(element instanceof HTMLAnchorElement || element instanceof HTMLAreaElement)) return;
    const written = element.getAttribute('href')?.trim() ?? '';
    return /^(#!?$|$|javascript:)/i.test(written) ? undefined : element.href.slice(0, 2000);
  }

  function roleOf(element: Element): Control['role'] {
    if (
      element.matches(
        '[role=tab],[data-toggle=tab],[data-bs-toggle=tab],.tab,.tabs > *,.nav-tabs a'
      )
    )
      return 'tab';
    if (hrefOf(element)) return 'link';
    if (element.matches('label,[role$=radio]')) return 'radio';
    if (element.matches('[role=option],[role^=menuitem],.dropdown-item')) return 'option';
    const { form, type } = element as HTMLInputElement;
    return form && (type === 'submit' || type === 'image') ? 'submit' : 'button';
  }

  function hintsOf(element: Element): string {
    const picture = element.matches('img,input,use')
      ? dom.attributes(element, 'src', 'href', 'xlink:href')
      : '';
    const file = picture.startsWith('data:') ? '' : picture.split('/').pop();
    const handler = /\w+(?=\()/.exec(dom.attributes(element, 'onclick'))?.[0];
    const ligature = dom.isIcon(element) && element.textContent;
    return [dom.attributes(element, ...MARKS), file, handler, ligature].filter(Boolean).join(' ');
  }

  function posts(element: Element): boolean {
    const { form } = element as HTMLButtonElement;
    const method =
      dom.attributes(element, 'formmethod', 'data-method', 'data-turbo-method') ||
      (form && roleOf(element) === 'submit' ? dom.attributes(form, 'method') : '');
    return (
      /post|put|patch|delete/i.test(method) ||
      element.matches('[hx-post],[hx-put],[hx-patch],[hx-delete]')
    );
  }

  function isExpanded(element: Element): boolean | undefined {
    if (element.matches('details > summary')) return element.parentElement!.hasAttribute('open');
    return element.ariaExpanded ? element.ariaExpanded === 'true' : undefined;
  }

  function zoneOf(lineage: Element[]): Control['zone'] {
    const marked = ZONES.find(([, mark]) => lineage.some((each) => each.matches(mark)));
    const floats = (each: Element): boolean => getComputedStyle(each).position === 'fixed';
    return marked?.[0] ?? (lineage.some(floats) ? 'dialog' : 'main');
  }

  return {
    isControl,
    describe(element) {
      const lineage = dom.lineage(element);
      const host = (element.getRootNode() as Partial<ShadowRoot>).host;
      // A design system's button is often named on the custom element that wraps it.
      const wrapper = host && dom.textOf(host) === dom.textOf(element) ? [host] : [];
      const inner = element.querySelectorAll(
        `:not(:scope :is(${DECLARED}), :scope :is(${DECLARED}) *)`
      );
      const parts = [element, ...wrapper, ...[...inner].slice(0, 6)];
      const text = ownText(element);
      const setting = lineage.find((each) => dom.textOf(each).length > text.length + 60);
      return {
        role: roleOf(element),
        text: text.slice(0, LONGEST_TEXT),
        label: [...new Set(parts.map(dom.labelOf))].join(' ').trim(),
        hints: parts.map(hintsOf).join(' ').slice(0, 500),
        href: hrefOf(element),
        saves: element.hasAttribute('download'),
        posts: posts(element),
        toggles: element.matches('[role=switch],[role$=checkbox]'),
        opensMenu: element.matches(
          '[aria-haspopup]:not([aria-haspopup=false]),[role=combobox],.dropdown-toggle'
        ),
        expanded: isExpanded(element),
        current: element.matches('[aria-current]:not([aria-current=false]),[aria-selected=true]'),
        visible: dom.isShown(element),
        disabled: element.matches(':disabled,[aria-disabled=true],.disabled,.disabled > *'),
        zone: zoneOf(lineage),
        around: dom.textOf(setting ?? document.body).slice(0, LONGEST_TEXT),
      };
    },
  };
}
