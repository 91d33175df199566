// A payslip stays for the other side. It goes with its hire, or by keeping.js.
export default { spared: { payslips: ["ownerId", "seekerId"] } };
