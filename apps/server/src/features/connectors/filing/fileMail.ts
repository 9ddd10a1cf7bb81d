import { keep } from './keep';
import { readFully } from './readFully';
import { remember, type Source } from './source';
import type { Context } from '../../../platform/context';
import type { Fields, Reading } from '../../../reading/basics/reading';
import { Unreadable } from '../../../reading/basics/unreadable';
import type { Enclosure, Unpacked } from '../../../reading/mail/unpack';
import { RunFailure } from '../kit/connector';

async function unpack({ readers }: Context, bytes: Uint8Array): Promise<Unpacked> {
  try {
    return await readers.run('unpackMail', { bytes });
  } catch (error) {
    if (!(error instanceof Unreadable)) throw error;
    return { enclosures: [], receipts: [], truncated: error.problem === 'tooLarge' };
  }
}

/** Whether an attachment is the proper invoice for a sale that the mail tells of in another form. */
function standsFor({ fields, problem }: Reading, sale: Fields): boolean {
  if (fields.amountCents === null || sale.amountCents === null)
    return fields.type === 'invoice' || problem === 'needsPassword';
  return fields.amountCents === sale.amountCents;
}

/** Files what a whole mail holds. A sale that it gives as a PDF, XML and text makes one paper. */
export async function fileMail(
  context: Context,
  source: Source,
  reference: string,
  mail: Uint8Array
): Promise<RunFailure | undefined> {
  const { enclosures, receipts, truncated } = await unpack(context, mail);
  const readings = new Map<Enclosure, Reading>();

  async function read(enclosure: Enclosure): Promise<Reading> {
    const { bytes, name: fileName, hints } = enclosure;
    const reading =
      readings.get(enclosure) ?? (await readFully(context, bytes, { ...hints, fileName }));
    readings.set(enclosure, reading);
    source.progress();
    return reading;
  }

  async function hasPdf(fits: (reading: Reading, pdf: Enclosure) => boolean): Promise<boolean> {
    for (const each of enclosures)
      if (each.format.kind === 'pdf' && fits(await read(each), each)) return true;
    return false;
  }

  async function isPaper({ format }: Enclosure, { kind, fields }: Reading): Promise<boolean> {
    if (format.kind === 'picture') return fields.type !== 'other';
    if (format.kind === 'xml') return !(await hasPdf((pdf) => standsFor(pdf, fields)));
    return kind === 'document';
  }

  for (const enclosure of enclosures)
    await keep(context, source, {
      ...enclosure,
      async describe() {
        const reading = await read(enclosure);
        return (await isPaper(enclosure, reading))
          ? { fields: reading.fields, reading }
          : undefined;
      },
    });
  for (const { reading, ...receipt } of receipts) {
    const { fields } = reading;
    // Among mails that were forwarded together, one's invoice says nothing of another's body.
    const isCovered = await hasPdf(
      (pdf, { hints }) =>
        standsFor(pdf, fields) || (hints === receipt.hints && pdf.fields.type !== 'other')
    );
    if (!isCovered)
      await keep(context, source, { ...receipt, describe: async () => ({ fields, reading }) });
  }
  if (truncated || enclosures.length + receipts.length > 0)
    await remember(context, source, [reference]);
  return truncated ? new RunFailure('documentTooLarge') : undefined;
}
