import { declareRoutes, idParams, pageOf, pageQuery } from '../core';
import { reportCaseSchema, reportInputSchema, reportSchema, resolutionSchema } from './report';

export const reportRoutes = declareRoutes({
  createReport: {
    method: 'POST',
    path: '/reports',
    access: 'member',
    summary: "Reports someone else's post, comment, profile, message or rating, across a block too",
    body: reportInputSchema,
    output: reportSchema,
    creates: true,
    rate: 'report',
  },
  listReportCases: {
    method: 'GET',
    path: '/admin/reports',
    access: 'admin',
    summary: 'Open reports, grouped by target, oldest first',
    query: pageQuery,
    output: pageOf(reportCaseSchema),
  },
  resolveReportCase: {
    method: 'POST',
    path: '/admin/reports/:id/resolve',
    access: 'admin',
    summary: "Closes a target's reports: dismisses them, removes the target or suspends its author",
    params: idParams,
    body: resolutionSchema,
    rate: 'verdict',
  },
});
