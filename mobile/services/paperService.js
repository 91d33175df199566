import { api } from "./httpClient";

export const fetchDue = () => api.get("/me/papers-due");

export const fetchWorkRecords = () => api.download("/me/work-records");

export const fetchContractDraft = (hireId) => api.get(`/hires/${hireId}/contract-draft`);

export const offerContract = (hireId, answers) => api.post(`/hires/${hireId}/contracts`, answers);

export const signContract = (id, signature) => api.put(`/contracts/${id}/signature`, signature);

/** `kind` is "contracts" or "payslips". */
export const fetchPapers = (kind, query) => api.get(`/me/${kind}`, query);

export const fetchPaper = (kind, id) => api.get(`/${kind}/${id}`);

export const fetchPayslipDraft = (hireId, query) =>
	api.get(`/hires/${hireId}/payslip-draft`, query);

export const issuePayslip = (hireId, fields) => api.post(`/hires/${hireId}/payslips`, fields);

export const issuePayslips = (items) => api.post("/payslips", { items });

export const markPayslip = (id, marks) => api.put(`/payslips/${id}`, marks);

export const fetchPayroll = async (query) => (await api.get("/me/payroll", query)).items;

export const fetchEarnings = (month) => api.get("/me/earnings", { month });
