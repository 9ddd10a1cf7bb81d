import { NAMES_A_MONTH } from './marks';
import { addressWords, saying } from './words';
import type { Control, View } from '../view/view';
import * as words from '../wording/documents';
import { CONTRACT, COVERED, ON_SALE } from '../wording/navigation';
import { plain, plainMarkup, without } from '../wording/phrases';

const ACTION_WORDS = [words.DOWNLOAD, words.PRINT, words.VIEW, words.FILLER];
const KIND_WORDS = words.KINDS.map(({ one }) => one);

/** The kind of the one document that a text names. */
export const kindIn = (text: string): (typeof words.KINDS)[number] | undefined =>
  words.KINDS.find(({ one }) => one.test(text));

/** It names a whole list of them. */
export function namesDocuments(text: string): boolean {
  const { invoices, documents, orders } = words.SECTIONS;
  return [invoices, documents, orders].some((section) => section.test(text));
}

export function isAboutDocuments({ title, headings, frames }: View): boolean {
  const signs = [...[title, ...headings.slice(0, 3)].map(plain), ...frames.map(addressWords)];
  return signs.some((sign) => namesDocuments(sign) || kindIn(sign));
}

export const namesContract = (text: string): boolean =>
  CONTRACT.test(text) && /\d ?\d ?\d/.test(text);

/** In a picker, what a contract covers is enough to name it. */
export const namesCover = (text: string): boolean => COVERED.test(text) || namesContract(text);

/** A drawn list, or one of its entries. In a site's menu, "Auto" alone is a range of products. */
export const isOfAPicker = ({ opensMenu, role, zone, text }: Control): boolean =>
  (opensMenu || role === 'option') && (zone !== 'menu' || /\d/.test(text));

export const isOnSale = ({ heading, zone }: Control): boolean =>
  zone !== 'menu' && ON_SALE.test(plain(heading));

/** It has words beyond a month, "see" or "download", and those that `besides` find. */
export const saysMore = (text: string, ...besides: RegExp[]): boolean =>
  /[a-z]{4}/.test(without(text, ...besides, NAMES_A_MONTH, ...ACTION_WORDS));

/** It has words beyond "see my latest invoice". */
export const saysMoreThanItsKind = (text: string): boolean =>
  saysMore(text, ...KIND_WORDS, words.ORDER, words.LATEST, words.QUALIFIER);

/** The words that tell a document from others of its kind. */
export const particulars = (text: string): string =>
  without(text, ...KIND_WORDS, words.STATUS, words.LATEST, ...ACTION_WORDS);

/** What the controls of one column have in common. */
export const lookOf = (control: Control): string =>
  without(saying(control) || plainMarkup(control.hints), /\d+/, NAMES_A_MONTH);
