import * as mupdf from 'mupdf';

import { freeing } from './open';

const A4 = { width: 595, height: 842 };
const FONT_SIZE = 10;
const MOST_PAGES = 50;

export const escapeHtml = (text: string): string =>
  text.replace(/[&<>"]/g, (sign) => `&#${sign.charCodeAt(0)};`);

/** One Chinese character would otherwise bring two megabytes of font. */
function withUsedGlyphsOnly(whole: mupdf.Buffer): Uint8Array {
  return freeing(new mupdf.PDFDocument(whole), (pdf) => {
    pdf.subsetFonts();
    // With no random id, the same page always gives the same bytes.
    return freeing(pdf.saveToBuffer('garbage,compress,regenerate-id=no'), (saved) =>
      saved.asUint8Array().slice()
    );
  });
}

/** Lays HTML out on A4 pages. MuPDF has no network and no files here, so it loads nothing. */
export function pdfFromHtml(html: string): Uint8Array {
  return freeing(mupdf.Document.openDocument(Buffer.from(html), 'text/html'), (source) =>
    freeing(new mupdf.Buffer(), (output) => {
      source.layout(A4.width, A4.height, FONT_SIZE);
      freeing(new mupdf.DocumentWriter(output, 'pdf', 'compress'), (writer) => {
        for (let index = 0; index < Math.min(source.countPages(), MOST_PAGES); index++)
          freeing(source.loadPage(index), (page) => {
            page.run(writer.beginPage(page.getBounds()), mupdf.Matrix.identity);
            writer.endPage();
          });
        writer.close();
      });
      return withUsedGlyphsOnly(output);
    })
  );
}
