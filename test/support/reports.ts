import { strFromU8, unzipSync } from 'fflate';
import readWorkbookSheets from 'read-excel-file/node';

import type { EndpointInput } from '@/domain/api';
import type { Report, ReportKind } from '@/domain/api/reports';

import type { Actor } from './actors';
import type { TestServer } from './testServer';

type ReportFields = Omit<EndpointInput<'createReport', 'body'>, 'kind'>;

export function getFirstFile(report: Report): Report['files'][number] {
  const [file] = report.files;
  if (!file) throw new Error(`The ${report.status} report has no file; failureReason is "${report.failureReason}"`);
  return file;
}

function findMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, match = '']) => match);
}

/** Reads the texts of each slide, the embedded images, and every XML part joined together. */
function parseDeck(bytes: Buffer) {
  const entries = Object.entries(unzipSync(bytes));
  const readParts = (pattern: RegExp) => entries.filter(([path]) => pattern.test(path)).map(([, content]) => content);
  const readXmlParts = (pattern: RegExp) => readParts(pattern).map((content) => strFromU8(content));
  return {
    slides: readXmlParts(/^ppt\/slides\/slide\d+\.xml$/).map((xml) => findMatches(xml, /<a:t>([^<]*)<\/a:t>/g)),
    images: readParts(/^ppt\/media\/./),
    xml: readXmlParts(/\.xml$/).join(''),
  };
}

/** Reads each sheet's rows as records, keyed by the sheet's headings. */
async function parseTracker(bytes: Buffer): Promise<Record<string, Record<string, unknown>[]>> {
  const sheets = await readWorkbookSheets(bytes);
  return Object.fromEntries(
    sheets.map(({ sheet, data: [headings = [], ...rows] }) => [
      sheet,
      rows.map((cells) => Object.fromEntries(headings.map((heading, index) => [String(heading), cells[index]]))),
    ]),
  );
}

/** Returns functions that request a report from `server`, run its job, and read the result. */
export function createReportRunner(server: TestServer) {
  async function runReport(actor: Actor, project: { id: string }, kind: ReportKind, fields?: ReportFields) {
    const { id } = await actor.call('createReport', { id: project.id, body: { kind, ...fields } });
    await server.runJobs();
    return actor.call('getReport', { id });
  }

  async function downloadReport(...[actor, ...request]: Parameters<typeof runReport>) {
    const { id } = getFirstFile(await runReport(actor, ...request));
    return (await actor.send('downloadFile', { id })).bytes;
  }

  async function readDeck(...request: Parameters<typeof runReport>) {
    return parseDeck(await downloadReport(...request));
  }

  async function readTracker(actor: Actor, project: { id: string }, fields?: ReportFields) {
    return parseTracker(await downloadReport(actor, project, 'tracker', fields));
  }

  return { runReport, downloadReport, readDeck, readTracker };
}
