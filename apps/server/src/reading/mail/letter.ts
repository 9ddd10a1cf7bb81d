import EmailForwardParser from 'email-forward-parser';
import type { Email } from 'postal-mime';
import { getDomain } from 'tldts';

import { rowsOfHtml, rowsOfText, type Row } from './rows';
import type { Hints } from '../basics/reading';
import { fold } from '../basics/text';
import { dateOrderOf, datesIn } from '../fields/dates';
import { escapeHtml, pdfFromHtml } from '../pdf/fromHtml';

/** A mail's body, as its first sender wrote it. */
export interface Letter {
  hints: Hints;
  rows: Row[];
  /** The domain that it links to most, which tells the firm where the sender is not known. */
  site?: string;
}

const FORWARDING = /^(?:fwd?|tr) ?: */i;
const MOST_ROWS = 1000;
const LONGEST_CELL = 2000;

/** Read as written, so that it stays the day that it was for the sender. */
const dayOf = (written: string, text: string): string | undefined =>
  datesIn(fold(written), dateOrderOf(fold(text)))[0]?.date ?? undefined;

function mostLinked(source: string): string | undefined {
  const counts = new Map<string, number>();
  for (const [link] of source.matchAll(/(?<=href="?)https?:\/\/[\w.-]+/g)) {
    const domain = getDomain(link) ?? '';
    counts.set(domain, (counts.get(domain) ?? 0) + 1);
  }
  return [...counts].sort((a, b) => b[1] - a[1])[0]?.[0];
}

/** A mail that was forwarded in the text gives the original's sender, subject and date. */
export function letterOf(
  { from, subject = '', headers, html, text = '' }: Email,
  outer: Hints
): Letter {
  let rows = (html ? rowsOfHtml(html) : rowsOfText(text))
    .slice(0, MOST_ROWS)
    .map((row) => row.map((cell) => cell.slice(0, LONGEST_CELL)));
  const body = rows.map((row) => row.join('\t')).join('\n');
  const date = headers.find(({ key }) => key === 'date')?.value ?? '';
  // What a signature wraps has no sender of its own.
  let hints = from
    ? { senderName: from.name, senderAddress: from.address, subject, sentOn: dayOf(date, '') }
    : outer;

  const { forwarded, email } = new EmailForwardParser().read(
    body,
    subject.replace(FORWARDING, 'Fwd: ')
  );
  if (forwarded || FORWARDING.test(subject)) {
    hints = {
      senderName: email.from.name ?? undefined,
      senderAddress: email.from.address ?? undefined,
      subject: email.subject ?? subject.replace(FORWARDING, ''),
      sentOn: dayOf(email.date ?? date, body),
    };
    rows = email.body ? rowsOfText(email.body) : rows;
  }
  return { hints, rows, site: mostLinked(html ?? '') };
}

const STYLE = `
  @page { margin: 48pt }
  body { font-family: sans-serif; line-height: 1.35 }
  h1, p { overflow-wrap: break-word }
  h1 { font-size: 15pt; margin: 0 0 4pt }
  header { color: #555; border-bottom: 1px solid #999; padding-bottom: 8pt; margin-bottom: 12pt }
  p, td { margin: 0; padding: 1.5pt 0; vertical-align: top }
  table { width: 100%; border-spacing: 0 }
  td + td { padding-left: 8pt; text-align: right }`;

const tagged = (tag: string, text = ''): string => `<${tag}>${escapeHtml(text)}</${tag}>`;

/** Only its words are printed: no markup of the sender's, and so nothing remote, reaches the page. */
export function printLetter({ hints, rows }: Letter): Uint8Array {
  const { subject, senderName, senderAddress, sentOn } = hints;
  const from = [senderName, senderAddress, sentOn].filter(Boolean).join(' · ');
  const lines = rows.map((row) =>
    row.length > 1
      ? `<table><tr>${row.map((cell) => tagged('td', cell)).join('')}</tr></table>`
      : tagged('p', row[0])
  );
  return pdfFromHtml(
    `<style>${STYLE}</style>${tagged('h1', subject)}${tagged('header', from)}${lines.join('')}`
  );
}
