import type { Asset } from '@gaugewalk/domain';
import {
  assetInputSchema,
  attributeNameSchema,
  attributeValueSchema,
} from '@gaugewalk/domain/console/assets';
import { z } from 'zod';

/** The form edits attributes as rows, and submits them as a record. Blank rows are dropped. */
const attributeRowsSchema = z
  .array(z.object({ name: z.string().trim(), value: attributeValueSchema }))
  .superRefine((rows, context) => {
    for (const [rowIndex, row] of rows.entries()) {
      const message = findAttributeNameError(row, rows.slice(0, rowIndex));
      if (message) context.addIssue({ code: 'custom', path: [rowIndex, 'name'], message });
    }
  })
  .transform((rows) =>
    Object.fromEntries(rows.filter((row) => row.name !== '').map((row) => [row.name, row.value])),
  );

export const assetFormSchema = assetInputSchema.extend({ attributes: attributeRowsSchema });
type AssetFormValues = z.input<typeof assetFormSchema>;

interface AttributeRow {
  name: string;
  value: string;
}

function findAttributeNameError(
  row: AttributeRow,
  earlierRows: AttributeRow[],
): string | undefined {
  if (row.name === '' && row.value === '') return undefined;
  const { error } = attributeNameSchema.safeParse(row.name);
  if (error) return error.issues[0]?.message;
  const isDuplicate = earlierRows.some(({ name }) => name.toLowerCase() === row.name.toLowerCase());
  return isDuplicate ? 'This name is already used above.' : undefined;
}

export function getAssetFormValues(asset?: Asset): AssetFormValues {
  return {
    tag_code: asset?.tag_code ?? '',
    name: asset?.name ?? '',
    type: asset?.type ?? '',
    location: asset?.location ?? '',
    attributes: Object.entries(asset?.attributes ?? {}).map(([name, value]) => ({ name, value })),
  };
}
