import { grayscale, PageSizes, PDFDocument, StandardFonts } from 'pdf-lib/cjs';

import type { CalendarDate } from '../../types/calendar';
import type { OutgoingFile } from '../../types/sharing';
import type { ShareCode } from '../../types/sync';
import { formatDate } from '../../utils/calendar';
import { qrPath } from '../../utils/qrPath';

const TITLE = 'Paperkin recovery code';
const MARGIN = 64;
const QR_SIDE = 200;

const ADVICE = [
  'If your phone is lost, this code brings your family’s papers back. Open Paperkin on the new device, choose Recover and type the code, or point its camera at the square.',
  'Anyone who has this page can read every document in your library. Keep it with your other valuables, and not only on your phone.',
  'It stops working when you make a new code, or remove the device that made it. We have no copy of it, and cannot replace it.',
];

/** One A4 page, to print and put away. */
export async function makeRecoverySheet(
  code: ShareCode,
  today: CalendarDate,
): Promise<OutgoingFile> {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage(PageSizes.A4);
  const top = page.getHeight() - MARGIN;
  const maxWidth = page.getWidth() - 2 * MARGIN;
  const write = (text: string, drop: number, size: number, face: StandardFonts) => {
    const font = pdf.embedStandardFont(face);
    page.drawText(text, { x: MARGIN, y: top - drop, size, font, maxWidth, lineHeight: size * 1.5 });
  };

  write(TITLE, 24, 24, StandardFonts.HelveticaBold);
  write(`Made on ${formatDate(today)}`, 48, 12, StandardFonts.Helvetica);
  write(code.text, 112, 22, StandardFonts.CourierBold);
  const { path, side } = qrPath(code.link);
  const x = (page.getWidth() - QR_SIDE) / 2;
  page.drawSvgPath(path, { x, y: top - 136, scale: QR_SIDE / side, color: grayscale(0) });
  ADVICE.forEach((text, index) => write(text, 376 + index * 54, 12, StandardFonts.Helvetica));

  return { name: `${TITLE}.pdf`, mimeType: 'application/pdf', bytes: await pdf.save() };
}
