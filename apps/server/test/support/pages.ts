import { PDFDocument, StandardFonts } from 'pdf-lib';

/**
 * Draws pages from rows of text. `|` starts the next column, `#` makes a title, and `---` a new
 * page. The cells are drawn backwards, so that only their positions give their order.
 */
export async function drawPdf(text: string, attachments: Record<string, string | Uint8Array> = {}) {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const rows of text.split('---')) {
    const page = pdf.addPage([842, 842]);
    const cells = rows
      .split('\n')
      .flatMap((row, index) =>
        row
          .split('|')
          .map((cell, column) => ({ cell: cell.trim(), x: 30 + column * 190, y: 810 - index * 16 }))
      );
    for (const { cell, x, y } of cells.reverse())
      page.drawText(cell.replace(/^# /, ''), { x, y, font, size: cell.startsWith('# ') ? 15 : 9 });
  }
  for (const [name, content] of Object.entries(attachments))
    await pdf.attach(Buffer.from(content), name);
  return pdf.save();
}

export const plainInvoice = (issuer: string, date: string, total: string) =>
  drawPdf(`
    ${issuer} | | # Facture
    3 rue Neuve, 35000 Rennes | | Date de facture : ${date}

    Total TTC | ${total} €`);
