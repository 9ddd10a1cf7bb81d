/** What the script in the page reports, and all that decisions are made from. */

interface Part {
  /** Lasts as long as the element. */
  id: number;
  /** Its frame's place in the view. */
  frame: number;
  /** Its place in that frame's reading order. */
  position: number;
  /** What a screen reader or a tooltip would say of it. */
  label: string;
  /** What only its markup says: names, classes and icons. */
  hints: string;
  visible: boolean;
  disabled: boolean;
  /** The nearest heading before it. */
  heading: string;
  form?: { id: number; action: string; posts: boolean; hints: string };
}

/** One record of a list: a table's row, a card or an item. */
export interface Row {
  id: number;
  /** The same for the rows of one list. */
  shape: string;
  cells: { text: string; header: string }[];
}

export interface Control extends Part {
  role: 'link' | 'submit' | 'tab' | 'button';
  text: string;
  /** Only where it leads somewhere. */
  href?: string;
  /** It has a `download` attribute. */
  saves: boolean;
  /** It sends a request that is not a GET, as far as the markup tells. */
  posts: boolean;
  opensMenu: boolean;
  expanded?: boolean;
  /** It is the tab or the page that is on show. */
  current: boolean;
  zone: 'main' | 'menu' | 'footer' | 'dialog';
  /** The header above it, in a table. */
  column: string;
  /** The start of the text that it stands in. */
  around: string;
  row?: Row;
}

export interface Field extends Part {
  /** An input's type, or `select` or `textarea`. */
  type: string;
  autocomplete: string;
  maxLength?: number;
  required: boolean;
  readOnly: boolean;
  /** It holds a value, or is ticked. */
  filled: boolean;
  options: { text: string; selected: boolean }[];
}

export interface FrameView {
  title: string;
  /** What is visible, a line for each block. */
  text: string;
  headings: string[];
  controls: Control[];
  fields: Field[];
  /** The addresses, titles and classes of visible frames, pictures and other embedded things. */
  widgets: string[];
}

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
  /** A file that the page made by itself, as a `data:` address, or `tooLarge`. */
  takeFile(mostBytes: number): Promise<string | null>;
  sessionItems(): [string, string][];
}
