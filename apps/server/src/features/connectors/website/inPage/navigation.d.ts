/** The part of Chromium's Navigation API that is used here. TypeScript's library lacks it. */
declare const navigation: {
  entries(): { url: string | null; index: number }[];
  currentEntry: { index: number } | null;
  addEventListener(
    type: 'navigate',
    listener: (
      event: Event & { destination: { url: string }; downloadRequest: string | null }
    ) => void
  ): void;
};
