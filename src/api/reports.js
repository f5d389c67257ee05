import { getPatientPath } from './patientPath';

/** @import {ReportDetail, ReportPage, ReportShare, SharedReportDetail} from './schema' */

/** @returns {Promise<ReportPage>} */
export const fetchReports = async (http, params, ownerId) =>
  (await http.get(getPatientPath('/reports', ownerId), { params })).data;

/** @returns {Promise<ReportDetail | SharedReportDetail>} */
export const fetchReport = async (http, reportId, ownerId) =>
  (await http.get(getPatientPath(`/reports/${reportId}`, ownerId))).data;

/** @returns {Promise<ReportShare>} */
export const shareReport = async (http, reportId) =>
  (await http.post(`/reports/${reportId}/share`)).data;
