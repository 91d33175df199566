// A payslip is kept for the other side. It is deleted with its hire, or when keeping.js finds that
// it has been kept long enough.
export default { spared: { payslips: ["ownerId", "seekerId"] } };
