import { setImmediate } from 'node:timers/promises';

import bwipjs from 'bwip-js/node';
import PDFDocument from 'pdfkit';

import { findFontPath } from './fonts';
import type { Label } from './queries';

const COLUMN_COUNT = 3;
const ROW_COUNT = 4;
export const LABELS_PER_PAGE = COLUMN_COUNT * ROW_COUNT;

// Lengths are in points. The padding is the QR code's quiet zone of at least four modules.
const PAGE_MARGIN = 28;
const LABEL_PADDING = 19;
const QR_CODE_SIZE = 96;
const MIN_FONT_SIZE = 7;

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Yields a PDF page by page, so that a large sheet neither fills memory nor blocks the server. */
export async function* generateLabelSheet(labels: readonly Label[]): AsyncGenerator<Buffer> {
  const document = new PDFDocument({ size: 'A4', margin: 0, info: { Title: 'Labels' } });

  for (const [labelIndex, label] of labels.entries()) {
    const cellIndex = labelIndex % LABELS_PER_PAGE;
    if (labelIndex > 0 && cellIndex === 0) {
      document.addPage();
      const chunk = document.read();
      if (chunk !== null) yield chunk as Buffer;
    }
    drawLabel(document, label, getCellBox(document, cellIndex));
    await setImmediate();
  }
  document.end();
  yield* document as AsyncIterable<Buffer>;
}

function getCellBox({ page }: PDFKit.PDFDocument, cellIndex: number): Box {
  const width = (page.width - 2 * PAGE_MARGIN) / COLUMN_COUNT;
  const height = (page.height - 2 * PAGE_MARGIN) / ROW_COUNT;
  const x = PAGE_MARGIN + (cellIndex % COLUMN_COUNT) * width;
  const y = PAGE_MARGIN + Math.floor(cellIndex / COLUMN_COUNT) * height;
  return { x, y, width, height };
}

function drawLabel(document: PDFKit.PDFDocument, label: Label, cell: Box): void {
  document.rect(cell.x, cell.y, cell.width, cell.height).lineWidth(0.25).stroke('#999999');
  const qrCodeTop = cell.y + LABEL_PADDING;
  drawQrCode(document, label.tagCode, cell.x + (cell.width - QR_CODE_SIZE) / 2, qrCodeTop);

  const textTop = qrCodeTop + QR_CODE_SIZE + 12;
  const textBox = { x: cell.x + 8, width: cell.width - 16 };
  drawText(document, label.tagCode, 17, { ...textBox, y: textTop, height: 23 });
  drawText(document, label.title, 11, { ...textBox, y: textTop + 23, height: 16 });
  drawText(document, label.detail, 9, { ...textBox, y: textTop + 38, height: 13 });
}

function drawQrCode(document: PDFKit.PDFDocument, text: string, x: number, y: number): void {
  const [symbol] = bwipjs.raw({ bcid: 'qrcode', text });
  if (symbol === undefined || !('pixs' in symbol)) throw new Error('Expected a matrix symbol');
  const moduleCount = symbol.pixx;

  document
    .save()
    .translate(x, y)
    .scale(QR_CODE_SIZE / moduleCount);
  for (const [moduleIndex, isDark] of symbol.pixs.entries()) {
    if (!isDark) continue;
    document.rect(moduleIndex % moduleCount, Math.floor(moduleIndex / moduleCount), 1, 1);
  }
  document.fill('black').restore();
}

/** Shrinks `text` to fit `box`, then truncates it. Text that no font can draw is left out. */
function drawText(document: PDFKit.PDFDocument, text: string, maxFontSize: number, box: Box): void {
  const line = text.normalize().replace(/\s+/g, ' ');
  const fontPath = findFontPath(line);
  if (line === '' || fontPath === undefined) return;

  const naturalWidth = document.font(fontPath, maxFontSize).widthOfString(line);
  const fittingFontSize = Math.floor((maxFontSize * box.width) / naturalWidth);
  document
    .fontSize(Math.max(MIN_FONT_SIZE, Math.min(maxFontSize, fittingFontSize)))
    .fillColor('black')
    .text(line, box.x, box.y, {
      width: box.width,
      height: box.height,
      align: 'center',
      ellipsis: true,
    });
}
