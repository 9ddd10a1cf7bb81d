import type { Dom } from './dom';
import type { Control, Row } from '../view/view';

export type FindRow = (control: Element) => Pick<Control, 'row' | 'column'>;

/** A control's row is the smallest thing around it that says something and has look-alikes beside it. */
export function createRowFinder(dom: Dom, controls: Element[]): FindRow {
  const LONGEST_ROW = 1500;
  const LONGEST_LONE_ROW = 400;
  const MOST_LOOSE_CELLS = 8;
  const YEAR = /\b20\d\d\b/;
  const TABLE_ROW = 'tr,[role=row]';
  const TOO_WIDE = 'body,main,nav,dialog,table,tbody,[role=main],[role=dialog],:has(h1,table,nav)';

  const shapeOf = (element: Element): string =>
    `${element.localName}.${element.classList[0] ?? ''}`;
  const controlsIn = new Map<Element, Element[]>();
  for (const control of controls)
    for (const holder of dom.lineage(control)) {
      if (!controlsIn.has(holder)) controlsIn.set(holder, []);
      controlsIn.get(holder)!.push(control);
    }

  /** It has a figure, or words of its own beside its controls. */
  function saysSomething(element: Element): boolean {
    const lengthOf = (each: Element): number => dom.textOf(each).replace(/\P{L}/gu, '').length;
    const inControls = controlsIn.get(element)!.reduce((sum, each) => sum + lengthOf(each), 0);
    const figures = dom.textOf(element).replace(/[\d.,]+ ?[km][ob]\b/gi, '');
    return /\d/.test(figures) || lengthOf(element) > inControls + 3;
  }

  function hasLookAlike(element: Element, control: Element): boolean {
    const { previousElementSibling: before, nextElementSibling: after } = element;
    return [before, after, before?.previousElementSibling, after?.nextElementSibling].some(
      (other) =>
        other &&
        (element.matches('li') ? other.matches('li') : shapeOf(other) === shapeOf(element)) &&
        controlsIn.get(other)?.some(({ localName }) => localName === control.localName) &&
        saysSomething(other)
    );
  }

  /** Two controls that are the same but for their figures are in different rows. */
  function holdsTwinOf(control: Element, element: Element): boolean {
    const lookOf = (each: Element): string =>
      `${shapeOf(each)} ${each.innerHTML.slice(0, 200).replace(/\d+/g, '')}`;
    const look = lookOf(control);
    return (
      controlsIn.get(element)?.some((each) => each !== control && lookOf(each) === look) ?? false
    );
  }

  const textIn = (node: Node): string =>
    node instanceof Element ? dom.textOf(node) : node instanceof Text ? node.data.trim() : '';

  /** In a grid, a definition list or plain lines, nothing wraps a row: it is what comes before the control. */
  function looseRowOf(control: Element): Row | undefined {
    const cell = dom.lineage(control).findLast((each) => !YEAR.test(dom.textOf(each)));
    if (!cell || holdsTwinOf(control, cell) || !holdsTwinOf(control, cell.parentElement ?? cell))
      return undefined;
    const nodes: Node[] = [cell];
    for (
      let node = cell.previousSibling;
      node && nodes.length < MOST_LOOSE_CELLS;
      node = node.previousSibling
    ) {
      if (node instanceof Element && (node.matches('br,hr,h1,h2') || holdsTwinOf(control, node)))
        break;
      if (textIn(node)) nodes.unshift(node);
    }
    const dated = nodes.find((node) => YEAR.test(textIn(node)));
    const cells = nodes.map((node) => ({ text: textIn(node), header: '' }));
    return dated && { id: dom.idOf(dated), shape: 'loose', cells };
  }

  function holderOf(control: Element): Element | undefined {
    const lineage = dom.lineage(control);
    const tableRow = lineage.find((each) => each.matches(TABLE_ROW));
    const isRecord = tableRow && tableRow.children.length > 1 && !tableRow.matches(TOO_WIDE);
    if (isRecord && dom.textOf(tableRow).length <= LONGEST_LONE_ROW) return tableRow;
    let lone: Element | undefined;
    for (const element of lineage) {
      const { length } = dom.textOf(element);
      if (length > LONGEST_ROW) break;
      if (saysSomething(element) && hasLookAlike(element, control) && !element.matches(':has(h1)'))
        return element;
      if (element.matches(TOO_WIDE)) break;
      if (holdsTwinOf(control, element)) break;
      const isDated = lone && YEAR.test(dom.textOf(lone));
      if (!isDated && length <= LONGEST_LONE_ROW && saysSomething(element)) lone = element;
    }
    return lone;
  }

  function cellsOf(holder: Element): Row['cells'] {
    if (!holder.matches(TABLE_ROW))
      return (
        controlsIn
          .get(holder)!
          .map(dom.textOf)
          // Buttons come and go, so each gets a line of its own.
          .filter((text) => /^\D{4,}$/.test(text))
          .reduce((all, text) => all.replace(text, () => `\n${text}\n`), dom.textOf(holder))
          .split('\n')
          .flatMap((text) => (text.trim() ? { text: text.trim(), header: '' } : []))
      );
    const top = holder.closest('table,[role=table],[role=grid]')?.querySelector(TABLE_ROW);
    const isHeader = top && top !== holder && !/\d{2}/.test(dom.textOf(top));
    const headers = isHeader ? [...top.children].map(dom.textOf) : [];
    return [...holder.children].map((cell, index) => ({
      text: dom.textOf(cell),
      header: headers[index]?.slice(0, 100) ?? '',
    }));
  }

  return (control) => {
    const holder = holderOf(control);
    // Look-alikes that follow each other wrap their rows whole.
    const neighbours = [holder?.previousElementSibling, holder?.nextElementSibling];
    const isWhole = neighbours.some((each) => each && holdsTwinOf(control, each));
    const loose = isWhole ? undefined : looseRowOf(control);
    if (loose || !holder) return { row: loose, column: '' };
    const cells = cellsOf(holder);
    const place = [...holder.children].findIndex((cell) => cell.contains(control));
    return {
      row: {
        id: dom.idOf(holder),
        shape: holder.matches('tr,li') ? holder.localName : shapeOf(holder),
        cells,
      },
      column: cells[place]?.header ?? '',
    };
  };
}
