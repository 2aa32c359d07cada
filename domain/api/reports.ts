import { z } from 'zod';

import { LIMITS } from '@/domain/limits';
import { createPageSchema, createTextSchema, pageQuerySchema, writeSchema } from '@/domain/primitives';

import { defineEndpoints } from './endpoint';
import { siteFilterSchema } from './sites';

export const reportKindSchema = z.enum(['recce_deck', 'completion_deck', 'tracker']);
export type ReportKind = z.infer<typeof reportKindSchema>;
export type DeckKind = Exclude<ReportKind, 'tracker'>;

const reportSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  kind: reportKindSchema,
  filter: siteFilterSchema,
  status: z.enum(['queued', 'running', 'completed', 'failed']),
  /** 0 until the job has selected its sites. */
  siteCount: z.number(),
  processedSiteCount: z.number(),
  failureReason: z.string().nullable(),
  /** Empty until the report is completed, and again once it has expired or the requester's access has changed. */
  files: z.array(z.object({ id: z.string(), fileName: z.string(), fileUrl: z.string(), byteCount: z.number() })),
  createdAt: z.string(),
  expiresAt: z.string(),
  isExpired: z.boolean(),
});
export type Report = z.infer<typeof reportSchema>;

const reportInputSchema = writeSchema.extend({
  kind: reportKindSchema,
  filter: siteFilterSchema.strict().default({}),
  /** The IANA time zone in which the report dates visits and costs. An omitted or unknown zone is UTC. */
  timeZone: createTextSchema('Time zone', LIMITS.nameLength).default('UTC'),
});
export type ReportInput = z.infer<typeof reportInputSchema>;

const reportSiteCountsSchema = z.record(reportKindSchema, z.number());
export type ReportSiteCounts = z.infer<typeof reportSiteCountsSchema>;

export const reportEndpoints = defineEndpoints({
  createReport: {
    method: 'POST',
    path: '/projects/:id/reports',
    summary: 'Queue a deck or a tracker',
    body: reportInputSchema,
    response: reportSchema,
  },
  listReports: {
    method: 'GET',
    path: '/projects/:id/reports',
    summary: "List the caller's recent reports of a project, newest first",
    query: pageQuerySchema,
    response: createPageSchema(reportSchema),
  },
  getReportSiteCounts: {
    method: 'GET',
    path: '/projects/:id/report-site-counts',
    summary: 'Count the sites that each kind of report would cover',
    query: siteFilterSchema,
    response: reportSiteCountsSchema,
  },
  getReport: {
    method: 'GET',
    path: '/reports/:id',
    summary: "Read one of the caller's reports",
    response: reportSchema,
  },
});
