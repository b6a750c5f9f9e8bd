import type { ImportErrors, ImportKind } from '@gaugewalk/domain/console/import';
import { mdiTrayArrowDown } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { z } from 'zod';

import { buildApiUrl, getErrorMessage } from '../../api/client';
import { Banner } from '../../components/banner';
import { DownloadLink } from '../../components/button';
import { Card } from '../../components/card';
import { ErrorTable } from './error-table';
import { FileDropZone } from './file-drop-zone';
import { requestPreview, type Upload } from './upload-file';

interface ImportStepsProps<Preview> {
  kind: ImportKind;
  previewSchema: z.ZodType<Preview>;
  /** How to lay out the spreadsheet, as pairs of a heading and its explanation. */
  tips: [string, string][];
  /** Renders a preview without errors. */
  children: (upload: Upload<Preview>) => ReactNode;
}

/** Uploads a file for validation, and renders its errors or its preview. */
export function ImportSteps<Preview extends ImportErrors>({
  kind,
  previewSchema,
  tips,
  children,
}: ImportStepsProps<Preview>): ReactNode {
  const previewMutation = useMutation({
    mutationFn: (file: File) => requestPreview(previewSchema, `/import/${kind}/preview`, file),
    meta: { skipInvalidation: true },
  });
  const upload = previewMutation.data;
  const isValid = upload?.preview.error_count === 0;

  return (
    <>
      <FileDropZone
        fileName={previewMutation.variables?.name}
        isPending={previewMutation.isPending}
        onSelect={previewMutation.mutate}
      />
      {previewMutation.isError && (
        <Banner tone="danger" title="Nothing was imported">
          {getErrorMessage(previewMutation.error)}
        </Banner>
      )}
      {upload && (isValid ? children(upload) : <ErrorTable {...upload.preview} />)}
      {!isValid && (
        <Card title="How to lay out the spreadsheet" padded>
          <dl className="grid gap-x-8 gap-y-4 md:grid-cols-2">
            {tips.map(([heading, explanation]) => (
              <div key={heading}>
                <dt className="font-semibold">{heading}</dt>
                <dd className="text-muted-foreground">{explanation}</dd>
              </div>
            ))}
          </dl>
          <div className="mt-5 flex flex-wrap gap-2">
            <DownloadLink href={buildTemplateUrl(kind, 'xlsx')} icon={mdiTrayArrowDown}>
              Excel template
            </DownloadLink>
            <DownloadLink href={buildTemplateUrl(kind, 'csv')} icon={mdiTrayArrowDown}>
              CSV template
            </DownloadLink>
          </div>
        </Card>
      )}
    </>
  );
}

function buildTemplateUrl(kind: ImportKind, format: 'csv' | 'xlsx'): string {
  return buildApiUrl('/import/template', { kind, format });
}
