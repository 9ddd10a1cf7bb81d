import type { ControlReader } from './controls';
import type { Dom } from './dom';
import type { DescribeField, Input } from './fields';
import type { createRowFinder } from './rows';
import type { Field, FrameView } from '../view/view';

export type ReadFrame = (frame: number) => FrameView;

export function createFrameReader(
  dom: Dom,
  { isControl, describe }: ControlReader,
  describeField: DescribeField,
  rowFinder: typeof createRowFinder
): ReadFrame {
  const MOST_CONTROLS = 3000;
  const MOST_OF_THE_REST = 200;
  const HEADING = 'h1,h2,h3,h4,h5,legend,caption,[role=heading]';
  const FIELD =
    'select,textarea,input:not([type=hidden],[type=submit],[type=button],[type=image],[type=reset])';
  const WIDGET =
    'iframe,[data-sitekey],:is(img,canvas,svg,div):is([src*=captcha i],[alt*=captcha i],[id*=captcha i],[class*=captcha i])';

  function formOf(element: Element): Field['form'] {
    const form =
      (element as Input).form ?? dom.lineage(element).find((each) => each.matches('form'));
    if (!form) return undefined;
    const action = element.getAttribute('formaction') ?? form.getAttribute('action') ?? '';
    return {
      id: dom.idOf(form),
      action: (action && URL.parse(action, document.baseURI)?.href.slice(0, 2000)) || '',
      hints: dom.attributes(form, 'id', 'name', 'class', 'role', 'aria-label'),
    };
  }

  return (frame) => {
    const elements = dom.survey();
    const headings: string[] = [];
    const places = new Map<Element, { position: number; heading: string }>();
    elements.forEach((element, position) => {
      if (element.matches(HEADING) && dom.isShown(element))
        headings.push(dom.textOf(element).slice(0, 150));
      places.set(element, { position, heading: headings.at(-1) ?? '' });
    });
    const placeOf = (
      element: Element
    ): Pick<Field, 'id' | 'frame' | 'position' | 'heading' | 'form'> => ({
      ...places.get(element)!,
      id: dom.idOf(element),
      frame,
      form: formOf(element),
    });
    const matching = (selector: string): Element[] =>
      elements.filter((element) => element.matches(selector)).slice(0, MOST_OF_THE_REST);

    const controls = elements.filter(isControl).slice(0, MOST_CONTROLS);
    const rowOf = rowFinder(dom, controls);
    return {
      title: document.title,
      text: dom.textOf(document.body),
      headings,
      controls: controls.map((each) => ({ ...placeOf(each), ...describe(each), ...rowOf(each) })),
      fields: matching(FIELD).map((each) => ({
        ...placeOf(each),
        ...describeField(each as Input),
      })),
      widgets: matching(WIDGET)
        .filter((each) => dom.isShown(each) && each.getBoundingClientRect().height > 10)
        .map((each) => dom.attributes(each, 'src', 'title', 'alt', 'id', 'class', 'data-size')),
    };
  };
}
