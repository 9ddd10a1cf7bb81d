import type { ControlReader } from './controls';
import type { Dom } from './dom';
import type { ReadFrame } from './reader';
import type { Watch } from './watch';
import type { PageAgent } from '../view/view';

export function createAgent(
  dom: Dom,
  watch: Watch,
  { isControl }: ControlReader,
  readFrame: ReadFrame
): PageAgent & Pick<Dom, 'elementOf'> {
  const SPINNER =
    '[aria-busy=true],[role=progressbar]:not([aria-valuenow]),[class*=spinner i],[class*=skeleton i],.loader,.loading';
  const WAITING =
    /^(chargement|loading|redirect|(veuillez )?patiente|please wait|connexion en cours|signing (you )?in).{0,40}$/im;
  const INLINE_PDF = '[src^="data:application/pdf"],[data^="data:application/pdf"]';

  let lastText = '';
  const taken = new WeakMap<Element, string>();
  const sourceOf = (viewer: Element): string =>
    viewer.getAttribute('src') ?? viewer.getAttribute('data')!;
  const inlinePdf = (): Element | undefined =>
    [...document.querySelectorAll(INLINE_PDF)].find((each) => taken.get(each) !== sourceOf(each));

  const isSpinning = (element: Element): boolean =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    element.getBoundingClientRect().height > 0;

  return {
    elementOf: dom.elementOf,
    read(frame) {
      if (!document.body || Math.min(innerWidth, innerHeight) <= 1) return null;
      lastText = document.body.innerText;
      return readFrame(frame);
    },
    isUnchanged: (id) => dom.elementOf(id) !== undefined && document.body.innerText === lastText,
    activity: () => ({
      loading:
        document.readyState === 'loading' ||
        WAITING.test(document.body?.innerText ?? '') ||
        [...document.querySelectorAll(SPINNER)].some(isSpinning),
      stirring:
        watch.isStirring() ||
        /^\s*[0-3]\s*;/.test(
          document.querySelector<HTMLMetaElement>('meta[http-equiv=refresh i]')?.content ?? ''
        ),
      hasFile: watch.blobs.length > 0 || inlinePdf() !== undefined,
    }),
    aim(id) {
      const element = dom.elementOf(id);
      if (!element) return 'gone';
      element.scrollIntoView({ block: 'center', inline: 'center', behavior: 'instant' });
      const [box, ...more] = element.getClientRects();
      if (!box || more.length > 0 || box.width * box.height < 4) return 'covered';
      const hit = dom.elementAt(box.x + box.width / 2, box.y + box.height / 2);
      const first =
        hit &&
        dom
          .lineage(hit)
          .find(
            (each) => each === element || isControl(each) || each.matches('input,label,select')
          );
      return first === element ? 'clear' : 'covered';
    },
    click(id) {
      const how = { bubbles: true, cancelable: true, composed: true, view: window };
      for (const type of ['pointerdown', 'mousedown', 'pointerup', 'mouseup', 'click'])
        dom.elementOf(id)?.dispatchEvent(new PointerEvent(type, how));
    },
    idsAt(x, y) {
      const hit = dom.elementAt(x, y);
      return hit ? dom.lineage(hit).map(dom.idOf) : [];
    },
    scrollToEnd() {
      const panes = dom.survey().filter((each) => each.scrollHeight > each.clientHeight + 20);
      const moved = [document.documentElement, ...panes].filter((pane) => {
        const before = pane.scrollTop;
        pane.scrollTo({ top: pane.scrollHeight, behavior: 'instant' });
        return pane.scrollTop > before;
      });
      return moved.length > 0;
    },
    goBackTo(url) {
      const here = navigation.currentEntry?.index ?? 0;
      const entry = navigation.entries().findLast((each) => each.url === url && each.index < here);
      if (entry) history.go(entry.index - here);
    },
    goBack() {
      // Before the site there is only a blank page.
      if (navigation.currentEntry?.index || document.referrer) history.back();
    },
    focus() {
      let field = document.activeElement;
      while (field?.shadowRoot?.activeElement) field = field.shadowRoot.activeElement;
      if (!field?.matches(':read-write')) return null;
      return field.matches('[type=password]') ? 'password' : 'text';
    },
    async takeFile(mostBytes) {
      const viewer = inlinePdf();
      if (viewer) return taken.set(viewer, sourceOf(viewer)).get(viewer)!;
      const blob = watch.blobs.shift();
      if (!blob || !(await blob.slice(0, 1024).text()).includes('%PDF-')) return null;
      if (blob.size > mostBytes) return 'tooLarge';
      const reader = new FileReader();
      reader.readAsDataURL(blob);
      await new Promise((resolve) => (reader.onloadend = resolve));
      return reader.result as string | null;
    },
    sessionItems: () => Object.entries(sessionStorage),
  };
}
