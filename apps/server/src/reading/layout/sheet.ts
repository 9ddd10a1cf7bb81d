/** A piece of text as it is drawn, in points from the top left corner. `y` is its baseline. */
export interface Run {
  text: string;
  x: number;
  y: number;
  width: number;
  size: number;
  /** How sure OCR is of it, from 0 to 1. */
  confidence?: number;
}

/** The text of a page, turned so that most of it is upright. */
export interface Sheet {
  width: number;
  height: number;
  runs: Run[];
  /** Lines that run another way than the rest, as legal notices do in a margin. */
  sideways: string[];
  /** The share of the page that its largest picture covers. */
  pictured?: number;
}

// A receipt scanned onto a whole page covers little of it.
const MUCH_OF_A_PAGE = 0.15;

export const hasLargePicture = ({ pictured = 0 }: Sheet): boolean => pictured > MUCH_OF_A_PAGE;

export function scaled(run: Run, by: number): Run {
  return { ...run, x: run.x * by, y: run.y * by, width: run.width * by, size: run.size * by };
}
