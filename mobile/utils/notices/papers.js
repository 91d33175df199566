import { formatDate } from "../text/format";

const opening = (screen, field) => (kind, icon, hue) => ({
	icon,
	hue,
	title: `papers.notice.${kind}`,
	target: (data) => ({ screen, params: { id: data[field] } }),
});
const aboutContract = opening("Contract", "contractId");
const aboutPayslip = opening("Payslip", "payslipId");

export default {
	contract_offered: aboutContract("offered", "create", "amber"),
	contract_signed: aboutContract("signed", "checkmark-circle", "green"),
	payslip_issued: aboutPayslip("issued", "receipt", "sky"),
	payslip_corrected: aboutPayslip("corrected", "receipt", "amber"),
	payslip_paid: aboutPayslip("paid", "cash", "green"),
	payday: {
		icon: "cash",
		hue: "amber",
		title: "papers.notice.payday",
		target: ({ month }) => ({ screen: "Payroll", params: { month }, role: "owner" }),
	},
	final_pay_due: {
		...opening("Hire", "hireId")("finalPay", "alarm", "rose"),
		words: ({ dueOn }) => ({ date: formatDate(dueOn) }),
	},
};
