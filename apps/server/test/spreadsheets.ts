/** A multipart body with `content` as its only file. */
export function buildFileForm(content: string | Uint8Array): FormData {
  const form = new FormData();
  const bytes = new Uint8Array(Buffer.from(content));
  form.append('file', new Blob([bytes]), 'spreadsheet');
  return form;
}
