import { reportRoutes } from '@tarima/contract';
import { defineFeature } from '../feature';
import { fileReport, loadReport } from './file-report';
import { listCases } from './list-cases';
import { ReportCaseRow } from './report-case.entity';
import { ReportRow } from './report.entity';
import { resolveCase } from './resolve-case';

export const reports = defineFeature(reportRoutes, {
  entities: [ReportCaseRow, ReportRow],
  handlers: (context) => ({
    createReport: async ({ caller, body, once }) =>
      loadReport(context.db, await once((tx) => fileReport(tx, caller.user_id, body))),
    listReportCases: ({ query }) => listCases(context, query),
    resolveReportCase: ({ caller, params, body }) =>
      resolveCase({ ...context, adminId: caller.user_id }, params.id, body),
  }),
});
