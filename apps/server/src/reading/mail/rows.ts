import { DomUtils, ElementType, parseDocument } from 'htmlparser2';

/** A line of a mail, in cells: a label and its value are two. */
export type Row = string[];

type Node = ReturnType<typeof parseDocument>['children'][number];

const UNSHOWN = /^(?:title|template|svg|s|del|strike)$/;
const HIDING_STYLE = /display\s*:\s*none|visibility\s*:\s*hidden|line-through/i;
const BLOCK =
  /^(?:br|hr|p|div|center|h\d|[uod]l|li|d[td]|table|t[rdh]|pre|blockquote|section|article|header|footer|address)$/;
/** Cells of more lines than this are columns of the page, not parts of one entry. */
const LINES_OF_AN_ENTRY = 3;

// Mailers pad their previews with invisible characters.
const tidy = (text: string): string =>
  text
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();

export function rowsOfText(text: string): Row[] {
  return text
    .split('\n')
    .map((line) =>
      line
        .split(/\t| {3,}/)
        .map(tidy)
        .filter(Boolean)
    )
    .filter((row) => row.length > 0);
}

function sideBySide(cells: Row[][]): Row[] {
  const [first = []] = cells;
  if (cells.every((rows) => rows.length === first.length))
    return first.map((_, line) => cells.flatMap((rows) => rows[line] ?? []));
  return cells.every((rows) => rows.flat().length <= LINES_OF_AN_ENTRY)
    ? [cells.map((rows) => rows.flat().join(' '))]
    : cells.flat();
}

function rowsOfNodes(nodes: Node[]): Row[] {
  const blocks: Row[][] = [];
  let line = '';

  function endLine(): void {
    if (tidy(line)) blocks.push([[tidy(line)]]);
    line = '';
  }

  function visit(node: Node): void {
    if (node.type === ElementType.Text) line += node.data;
    if (node.type !== ElementType.Tag) return;
    const { name, attribs, children } = node;
    if (UNSHOWN.test(name) || HIDING_STYLE.test(attribs.style ?? '')) return;
    if (!BLOCK.test(name)) return children.forEach(visit);
    endLine();
    if (name === 'pre') blocks.push(rowsOfText(DomUtils.textContent(node)));
    else if (name !== 'tr') blocks.push(rowsOfNodes(children));
    else
      blocks.push(
        sideBySide(children.map((cell) => rowsOfNodes([cell])).filter((rows) => rows.length > 0))
      );
  }

  nodes.forEach(visit);
  endLine();
  return blocks.flat();
}

/** What a reader sees, without the nested tables that only position it. */
export const rowsOfHtml = (html: string): Row[] => rowsOfNodes(parseDocument(html).children);
