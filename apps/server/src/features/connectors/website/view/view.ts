import { z } from 'zod';

// What the script in the page reports, and all that decisions are made from. A page can forge it, so
// each text and list is cut to a length that costs the server little.

const text = (most = 300): z.ZodType<string> =>
  z.string().transform((given) => given.slice(0, most));
const listOf = <Item>(item: z.ZodType<Item>, most: number): z.ZodType<Item[]> =>
  z.preprocess((given) => (Array.isArray(given) ? given.slice(0, most) : given), z.array(item));

const Part = z.object({
  /** Lasts as long as the element. */
  id: z.number(),
  /** Its frame's place in the view. */
  frame: z.number(),
  /** Its place in that frame's reading order. */
  position: z.number(),
  /** What a screen reader or a tooltip would say of it. */
  label: text(),
  /** What only its markup says: names, classes and icons. */
  hints: text(500),
  visible: z.boolean(),
  disabled: z.boolean(),
  /** The nearest heading before it. */
  heading: text(),
  form: z.object({ id: z.number(), action: text(2000), hints: text() }).optional(),
});

/** One record of a list: a table's row, a card or an item. */
const Row = z.object({
  id: z.number(),
  /** The same for the rows of one list. */
  shape: text(),
  cells: listOf(z.object({ text: text(), header: text(100) }), 24),
});
export type Row = z.infer<typeof Row>;

const Control = Part.extend({
  role: z.enum(['link', 'submit', 'tab', 'option', 'radio', 'button']),
  /** Without that of the controls inside it. */
  text: text(),
  /** Only where it leads somewhere. */
  href: text(2000).optional(),
  /** It has a `download` attribute. */
  saves: z.boolean(),
  /** It sends a request that is not a GET, as far as the markup tells. */
  posts: z.boolean(),
  /** It is a switch or a tick box. */
  toggles: z.boolean(),
  opensMenu: z.boolean(),
  expanded: z.boolean().optional(),
  /** It is the tab or the page that is on show. */
  current: z.boolean(),
  zone: z.enum(['main', 'menu', 'footer', 'dialog']),
  /** The header above it, in a table. */
  column: text(),
  /** The start of the text that it stands in. */
  around: text(),
  row: Row.optional(),
});
export type Control = z.infer<typeof Control>;

const Field = Part.extend({
  /** An input's type, or `select` or `textarea`. */
  type: text(),
  autocomplete: text(),
  maxLength: z.number().optional(),
  required: z.boolean(),
  readOnly: z.boolean(),
  /** It holds a value, or is ticked. */
  filled: z.boolean(),
  options: listOf(z.object({ text: text(), selected: z.boolean() }), 60),
});
export type Field = z.infer<typeof Field>;

export const FrameView = z.object({
  title: text(),
  /** What is visible, a line for each block. */
  text: text(30_000),
  headings: listOf(text(), 200),
  controls: listOf(Control, 3000),
  fields: listOf(Field, 200),
  /** The addresses, titles and classes of visible frames, and of what may be a captcha. */
  widgets: listOf(text(600), 200),
});
export type FrameView = z.infer<typeof FrameView>;

export interface View extends FrameView {
  url: string;
  /** The HTTP status that the page came with. */
  status: number;
  /** The address of each frame, as the browser knows it. A page cannot lie about these. */
  frames: string[];
}

export interface Activity {
  /** The page says that it is loading. */
  loading: boolean;
  /** It has just changed, or has a short timer running. */
  stirring: boolean;
  hasFile: boolean;
}

/** What the script offers in each frame. */
export interface PageAgent {
  read(frame: number): FrameView | null;
  activity(): Activity;
  /** Scrolls to an element, and tells whether a click at its middle would land on it alone. */
  aim(id: number): 'clear' | 'covered' | 'gone';
  /** The element is in the page, whose text is as it was when last read. */
  isUnchanged(id: number): boolean;
  click(id: number): void;
  /** The ids of the elements under a point, innermost first. */
  idsAt(x: number, y: number): number[];
  /** Whether anything moved. */
  scrollToEnd(): boolean;
  /** If the address is in the tab's history. */
  goBackTo(url: string): void;
  goBack(): void;
  /** The kind of field that has the focus. */
  focus(): 'text' | 'password' | null;
  /** A PDF that the page made by itself, as a `data:` address, or `tooLarge`. */
  takeFile(mostBytes: number): Promise<string | null>;
  sessionItems(): [string, string][];
}
