import { zipSync } from 'fflate';
import writeExcelFile, { type SheetData } from 'write-excel-file/node';

/** A multipart body with `content` as its only file. */
export function buildFileForm(content: string | Uint8Array): FormData {
  const form = new FormData();
  const bytes = new Uint8Array(Buffer.from(content));
  form.append('file', new Blob([bytes]), 'spreadsheet');
  return form;
}

export function writeWorkbook(rows: SheetData): Promise<Buffer> {
  return writeExcelFile(rows).toBuffer();
}

/** A workbook whose only sheet has `sheetData` as its XML content. */
export function buildXlsx(
  sheetData: string,
  otherParts: Record<string, string> = {},
  sheetPath = 'xl/worksheets/sheet1.xml',
): Buffer {
  const relationshipType =
    'http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet';
  const parts = {
    [sheetPath]: `<worksheet><sheetData>${sheetData}</sheetData></worksheet>`,
    'xl/workbook.xml': '<workbook><sheets><sheet name="Sheet" r:id="rId1"/></sheets></workbook>',
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="rId1" Type="${relationshipType}" Target="/${sheetPath}"/></Relationships>`,
    ...otherParts,
  };
  const entries = Object.entries(parts).map(([name, xml]) => [name, Buffer.from(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(entries)));
}
