import type { Dom } from './dom';
import type { Control, Row } from '../view/view';

export type FindRow = (control: Element) => Pick<Control, 'row' | 'column'>;

/** A control's row is the smallest thing around it that says something and has look-alikes beside it. */
export function createRowFinder(dom: Dom, controls: Element[]): FindRow {
  const LONGEST_ROW = 1500;
  const LONGEST_LONE_ROW = 400;
  const MOST_ALIKE = 4;
  const TABLE_ROW = 'tr,[role=row]';
  const TOO_WIDE = 'body,main,nav,dialog,table,[role=main],[role=dialog],:has(h1,table,nav)';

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
      // Several controls like this one make a list, and not a row.
      const alike = controlsIn.get(element)!.filter((each) => shapeOf(each) === shapeOf(control));
      if (alike.length > MOST_ALIKE) break;
      const isDated = lone && /\b20\d\d\b/.test(dom.textOf(lone));
      if (!isDated && length <= LONGEST_LONE_ROW && saysSomething(element)) lone = element;
    }
    return lone;
  }

  function cellsOf(holder: Element): Row['cells'] {
    if (!holder.matches(TABLE_ROW))
      return dom
        .textOf(holder)
        .split('\n')
        .map((text) => ({ text, header: '' }));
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
    if (!holder) return { column: '' };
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
