import fc from 'fast-check';
import { expect, test } from 'vitest';

import { WordIndex } from '../../src/features/search/wordIndex';
import { startsAWord, wordsOf } from '../../src/features/search/words';

const unit = fc.constantFrom(...'aeEéÉoœŒß1ﬁ½€中😀 \n\xa0\u202f’-_.\u0301');

test('the index finds exactly the texts in which a word starts so, however it is spelled', () => {
  const texts = fc.array(fc.string({ unit, maxLength: 200, size: 'max' }), { maxLength: 6 });
  fc.assert(
    fc.property(texts, (all) => {
      const index = new WordIndex();
      for (const id of all)
        index.set({ id, text: id, name: '', paper: '', folderId: null, createdAt: 0 });
      for (const word of new Set(all.flatMap(wordsOf)))
        expect(
          new Set(index.find([word], { withPapers: true }).map(({ entry }) => entry.id))
        ).toEqual(new Set(all.filter((text) => startsAWord(text, [word]))));
    }),
    { seed: 1, numRuns: 20 }
  );
});
