import iconv from 'iconv-lite';
import Papa from 'papaparse';

import { formatCsv } from '../../table/formatCsv';
import type { LayoutSettings } from '../layoutSettings';
import type { Layout, LayoutInput } from './Layout';

export function getEncoding(layout: Layout, settings: LayoutSettings): string {
  return settings.encoding ?? layout.defaultEncoding;
}

/** `content` has CRLF line ends and no byte order mark. */
export function encodeLayout(
  layout: Layout,
  input: LayoutInput,
): { rowCount: number; content: Buffer } {
  const { headerRows, rows } = layout.buildRows(input);
  const allRows = [...headerRows, ...rows];
  const text =
    layout.extension === 'csv'
      ? formatCsv(allRows).slice(Papa.BYTE_ORDER_MARK.length)
      : `${Papa.unparse(allRows, { delimiter: '\t' })}\r\n`;
  const content = iconv.encode(text, getEncoding(layout, input.settings), { addBOM: false });
  return { rowCount: rows.length, content };
}
