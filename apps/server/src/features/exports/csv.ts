import { Readable } from 'node:stream';

import { formatPlainDecimal } from '@gaugewalk/domain';
import { type Options, stringify } from 'csv-stringify/sync';
import type { FastifyReply } from 'fastify';

import { createSiteTimeFormatter } from './site-time';

/** Text is escaped against formulas, so a reading must be a number to keep its minus sign. */
type Cell = string | number | boolean | Date | null;

/** Maps each header to its cell. */
export type CsvColumns<Row> = Record<string, (row: Row) => Cell>;

interface CsvExport<Row> {
  name: string;
  timeZone: string;
  now: Date;
  columns: CsvColumns<Row>;
  /** Read only as fast as the client downloads. */
  batches: AsyncIterable<Row[]>;
}

export function sendCsv<Row>(reply: FastifyReply, csvExport: CsvExport<Row>): FastifyReply {
  const date = createSiteTimeFormatter(csvExport.timeZone)(csvExport.now).slice(0, 10);
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="gaugewalk-${csvExport.name}-${date}.csv"`)
    .send(Readable.from(generateCsv(csvExport), { objectMode: false }));
}

async function* generateCsv<Row>({
  columns,
  batches,
  timeZone,
}: CsvExport<Row>): AsyncGenerator<string> {
  const options: Options = {
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;]/,
    cast: {
      number: formatPlainDecimal,
      boolean: (value) => (value ? 'Yes' : 'No'),
      date: createSiteTimeFormatter(timeZone),
    },
  };
  const cellGetters = Object.values(columns);

  yield stringify([[...Object.keys(columns), 'Time zone']], { ...options, bom: true });
  for await (const rows of batches) {
    const records = rows.map((row) => [...cellGetters.map((getCell) => getCell(row)), timeZone]);
    yield stringify(records, options);
  }
}
