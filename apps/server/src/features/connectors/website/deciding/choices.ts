import { isOfAPicker, namesCover } from './subjects';
import { fieldWords } from './words';
import type { Field, View } from '../view/view';
import { CONTRACT, YEAR } from '../wording/navigation';
import { plain, without } from '../wording/phrases';

/** What a page says that it is showing. Rows that read alike may differ only by these. */
export interface Choices {
  contract: string;
  year?: string;
}

const choiceIn = ({ options }: Field): string =>
  plain(options.find(({ selected }) => selected)?.text ?? '');

export function choicesOn({ fields, headings, controls }: View): Choices {
  const tabs = controls.filter(({ role, current }) => role === 'tab' && current);
  const pickers = controls.filter((each) => each.opensMenu && each.visible && isOfAPicker(each));
  const chosen = [...fields.map(choiceIn), ...[...pickers, ...tabs].map(({ text }) => plain(text))];
  const list = fields.find((field) => field.options.length > 0 && CONTRACT.test(fieldWords(field)));
  const title = [...headings, ...tabs.map(({ text }) => text)]
    .map(plain)
    .find((text) => CONTRACT.test(text) && /\d\d/.test(text));
  const named = list ? choiceIn(list) : without(title ?? '', /\b20\d\d\b|page \d+/);
  return {
    contract: named || (chosen.find(namesCover) ?? ''),
    year: YEAR.exec(chosen.filter((text) => !namesCover(text)).join(' '))?.[0],
  };
}
