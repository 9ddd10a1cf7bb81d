/** `tooLarge` also stands for too slow, and for too hungry for memory. */
export type Problem = 'needsPassword' | 'damaged' | 'tooLarge' | 'unsupported' | 'noSuchPage';

/** The content is at fault, not the server: trying again would give the same. */
export class Unreadable extends Error {
  constructor(readonly problem: Problem) {
    super(problem);
  }
}
