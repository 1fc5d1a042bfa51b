import { stringify } from 'csv-stringify/sync';
import { createCursorError } from '../database/paging.js';
import { ApiError } from '../errors.js';
import { listAuditEntries } from './queries.js';
import { recordAuditEntry } from './recordAuditEntry.js';

const EXPORT_PAGE_SIZE = 2000;

const csvOptions = {
  columns: {
    at: 'Time (UTC)',
    actorName: 'Person',
    actorEmail: 'E-mail',
    action: 'Action',
    target: 'Target',
    description: 'Description',
  },
  quoted: true,
  record_delimiter: 'windows',
  // A leading apostrophe keeps a spreadsheet from running a name such as =HYPERLINK(…).
  escape_formulas: true,
};

function parseTime(name, text) {
  if (text === undefined) return undefined;
  const time = new Date(text);
  if (!Number.isNaN(time.getTime())) return time;
  throw new ApiError('invalid_request', { detail: `${name} must be a timestamp, got "${text}"` });
}

function parseFilters({ organizationId }, { search, actorId, category, action, from, to }) {
  const period = { from: parseTime('from', from), to: parseTime('to', to) };
  return { organizationId, search, actorId, category, action, ...period };
}

async function readEntryPage(database, { limit, ...filters }) {
  const records = await listAuditEntries(database, { ...filters, limit: limit + 1 });
  const entries = records.slice(0, limit);
  return { entries, nextCursor: records.length > limit ? entries.at(-1).id : null };
}

export function listEntries({ database }, admin, { cursor, limit, ...query }) {
  if (cursor !== undefined && !/^\d{1,15}$/.test(cursor)) throw createCursorError();
  return readEntryPage(database, { ...parseFilters(admin, query), beforeId: cursor, limit });
}

/** Reads page by page, so that a slow download holds neither a connection nor the whole log. */
async function* generateCsv(database, filters) {
  yield stringify([], { ...csvOptions, bom: true, header: true });
  let beforeId;
  do {
    const page = await readEntryPage(database, { ...filters, beforeId, limit: EXPORT_PAGE_SIZE });
    yield stringify(page.entries, csvOptions);
    beforeId = page.nextCursor;
  } while (beforeId);
}

/** Records the export, and resolves to an async iterable of CSV text. */
export async function exportEntries({ database }, admin, query) {
  const filters = parseFilters(admin, query);
  const target = { name: 'Audit log' };
  await recordAuditEntry(database, { ...admin, action: 'audit.export', target });
  return generateCsv(database, filters);
}
