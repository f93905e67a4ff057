import { fetchBytes, sendRequest } from './apiClient';

const EXPORT_TIMEOUT_MS = 120_000;
const WORKBOOK_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const BYTE_ORDER_MARK = '\uFEFF';

/** Downloads CSV from `url`, as the argument of `sharing.shareFile`. */
export async function fetchCsvFile(name, url, params) {
  const text = await sendRequest({ url, params, timeout: EXPORT_TIMEOUT_MS });
  // Decoding a response can remove the byte order mark, which Excel needs to detect UTF-8.
  const content = text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text;
  return { name, mimeType: 'text/csv', content };
}

/**
 * @param {import('./schema').ExportKind} kind
 * @param {import('./schema').CsvDialect} dialect
 */
export function fetchExport(propertyId, kind, { startDate, endDate }, dialect) {
  const params = { propertyId, from: startDate, to: endDate, dialect };
  return fetchCsvFile(`${kind}_${startDate}_${endDate}.csv`, `/exports/${kind}`, params);
}

/** Downloads the accountant's workbook, as the argument of `sharing.shareFile`. */
export async function fetchWorkbook(propertyId, { startDate, endDate }, language) {
  const content = await fetchBytes({
    url: '/exports/workbook.xlsx',
    params: { propertyId, from: startDate, to: endDate, language },
    timeout: EXPORT_TIMEOUT_MS,
  });
  return { name: `accounts_${startDate}_${endDate}.xlsx`, mimeType: WORKBOOK_MIME_TYPE, content };
}
