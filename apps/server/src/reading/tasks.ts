const task = <Input, Output>(
  seconds: number,
  load: () => Promise<(input: Input) => Output | Promise<Output>>
): { seconds: number; run(input: Input): Promise<Output> } => ({
  seconds,
  run: async (input) => (await load())(input),
});

/**
 * What a reader process can do, and the seconds that each may take. Decoders load on first use, so
 * the server never loads one. Inputs and outputs cross by structured clone.
 */
export const tasks = {
  read: task(30, async () => (await import('./read')).read),
  readWithOcr: task(120, async () => (await import('./read')).readWithOcr),
  preview: task(30, async () => (await import('./preview')).preview),
  takenAt: task(30, async () => (await import('./pictures/takenAt')).takenAt),
  pictureAsPage: task(20, async () => (await import('./pictures/asPdf')).pictureAsPage),
  pagesAsPdf: task(20, async () => (await import('./pictures/asPdf')).pagesAsPdf),
  unpackMail: task(30, async () => (await import('./mail/unpack')).unpackMail),
};

export type TaskName = keyof typeof tasks;
export type InputOf<Name extends TaskName> = Parameters<(typeof tasks)[Name]['run']>[0];
export type OutputOf<Name extends TaskName> = Awaited<ReturnType<(typeof tasks)[Name]['run']>>;
