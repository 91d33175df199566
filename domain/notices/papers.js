const about = (subject, mutedBy = "applications") => ({
	mutedBy,
	changes: [`${subject}s`],
	subject,
	data: [`${subject}Id`],
});

export default {
	contract_offered: about("contract"),
	contract_signed: about("contract"),
	payslip_issued: about("payslip"),
	payslip_corrected: about("payslip"),
	payslip_paid: about("payslip"),
	payday: { mutedBy: "reminders", changes: [], data: ["month"] },
	final_pay_due: { mutedBy: "reminders", changes: [], subject: "hire", data: ["hireId", "dueOn"] },
};
