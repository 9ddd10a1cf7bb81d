import { linesIn } from './marks';
import { isOnSale, kindIn, saysMore, saysMoreThanItsKind } from './subjects';
import { addressWords, saying } from './words';
import type { Control } from '../view/view';
import * as words from '../wording/documents';
import { BACK, BY_CONTINUING, CARRY_ON, ENTER } from '../wording/navigation';
import { plain, plainMarkup, without } from '../wording/phrases';

const { SECTIONS } = words;
const LONGEST_LABEL = 70;
const NAMES = Object.keys(SECTIONS) as words.Section[];
const RANKS = [...NAMES, 'menu', 'elsewhere'] as const;

/** A way to another part of the site. A lower rank is likelier to hold documents. */
export interface Lead {
  control: Control;
  rank: number;
}

/** Up to this rank, a lead is followed even when documents have been found elsewhere. */
export const LAST_SURE_RANK = RANKS.indexOf('contracts');

const sectionIn = (text: string): words.Section | undefined =>
  NAMES.find((name) => SECTIONS[name].test(text));

function unfolds(control: Control): boolean {
  const { opensMenu, expanded, text, hints, visible, href } = control;
  const said = saying(control);
  const looksLikeMenu =
    words.MENU_SIGN.test(text) ||
    words.MENU_IN_MARKUP.test(said || plainMarkup(hints)) ||
    /^(plus|more)$/.test(said) ||
    /[▾▼⌄]/.test(text) ||
    (control.zone === 'menu' &&
      (words.OWN_MENU.test(`${said} ${plainMarkup(hints)}`) || /^[A-Z]{2}$|@/.test(text)));
  return (
    visible && !href && expanded !== true && (opensMenu || expanded === false || looksLikeMenu)
  );
}

/** Not a shop's departments, which unfold too. */
export function isOwnMenu(control: Control): boolean {
  const said = saying(control);
  const isOwn =
    !saysMore(said, words.MENU_IN_MARKUP) ||
    words.OWN_MENU.test(said) ||
    sectionIn(said) !== undefined;
  return control.zone === 'menu' && isOwn && unfolds(control);
}

/** A verb comes first, so an unknown word there may be one: "Consolidate invoices". */
function mayBeAnAct(
  { role, zone, opensMenu, expanded }: Control,
  title: string,
  section: RegExp
): boolean {
  if (role === 'link' || role === 'tab' || zone === 'menu' || opensMenu || expanded !== undefined)
    return false;
  const start = without(
    title.slice(0, title.search(section)),
    ...Object.values(SECTIONS),
    words.BEFORE_A_SECTION,
    words.STATUS
  );
  return saysMoreThanItsKind(start);
}

/** Among documents, a folder may have any name. */
function isFolder({ text, hints, heading, zone }: Control): boolean {
  const looksLikeOne =
    words.FOLDER_IN_MARKUP.test(plainMarkup(hints)) || /\([1-9]\d*\)$/.test(text);
  return looksLikeOne && zone === 'main' && SECTIONS.documents.test(plain(heading));
}

function sectionOf(control: Control): (typeof RANKS)[number] | undefined {
  const said = saying(control);
  // A card's first line is its title.
  const lines = control.text.split('\n').map(plain).filter(Boolean);
  const title =
    lines.length > 1 && (said.length > LONGEST_LABEL || sectionIn(lines[0]!)) ? lines[0]! : said;
  if (
    title.length > LONGEST_LABEL ||
    words.NOT_PERSONAL.test(title) ||
    words.OTHER_FORMAT.test(title)
  )
    return undefined;
  const worded = sectionIn(title);
  // What posts a form, or may choose a setting, is used only if it says nothing but the section's name.
  if (control.posts || control.role === 'radio')
    return worded && !saysMore(title, SECTIONS[worded], ENTER, words.BEFORE_A_SECTION)
      ? worded
      : undefined;
  if (worded && mayBeAnAct(control, title, SECTIONS[worded])) return undefined;
  if (worded === 'invoices') return worded;
  if (kindIn(title))
    return control.role === 'link' || !saysMoreThanItsKind(title) ? 'documents' : undefined;
  if (isFolder(control)) return 'documents';
  // Under "Nos offres", a button named "Contrat Sérénité" takes that contract.
  if (worded === 'account' && isOnSale(control)) return undefined;
  if (worded) return worded;

  // "See all" takes its meaning from what it stands under.
  const above = plain(`${linesIn(control.row?.cells ?? [])[0] ?? ''} ${control.heading}`);
  const inherited =
    ENTER.test(title) &&
    !saysMore(title, ENTER) &&
    (sectionIn(above) ?? (kindIn(above) && 'documents'));
  if (inherited) return inherited;
  if (CARRY_ON.test(title) && control.href && !BY_CONTINUING.test(plain(control.around)))
    return 'account';
  const lastPart = control.href?.split('?')[0]?.replace(/.*\/(?=.)/, '');
  const unworded = sectionIn(`${said || plainMarkup(control.hints)} ${addressWords(lastPart)}`);
  if (unworded === 'invoices' || unworded === 'documents') return title ? 'payments' : unworded;
  return unfolds(control) ? 'menu' : undefined;
}

/** Likeliest first. `isHome` tells the site's own addresses from those of others. */
export function leadsOf(controls: Control[], isHome: (address: string) => boolean): Lead[] {
  return controls
    .flatMap((control) => {
      const section = sectionOf(control);
      if (!section || (control.role === 'tab' && control.current) || BACK.test(saying(control)))
        return [];
      const rank = RANKS.indexOf(section);
      if (control.zone !== 'footer' && (!control.href || isHome(control.href)))
        return { control, rank };
      return rank <= LAST_SURE_RANK ? { control, rank: RANKS.indexOf('elsewhere') } : [];
    })
    .sort((a, b) => a.rank - b.rank || Number(b.control.visible) - Number(a.control.visible));
}
