// This module lays out contracts and payslips as A4 pages.
import i18n, { t } from "../../src/locales/i18n";
import { formatWon } from "./format";
import { a4Page, html } from "./html";
import { deductionRows, headingRows, hourRows, nameOf, payRows, signatureRows } from "./paperText";

const CSS = `
	body { font-size: 9.5pt; line-height: 1.45 }
	article + article { break-before: page }
	h1 { margin: 0; font-size: 19pt; text-align: center }
	h1 + p { margin: 1mm 0 4mm; text-align: center }
	h2 { margin: 5mm 0 1.5mm; font-size: 10.5pt; break-after: avoid }
	table { width: 100%; border-collapse: collapse; table-layout: fixed; border-top: 1pt solid }
	tr, .together { break-inside: avoid }
	th, td { padding: 1.3mm 2mm; border-bottom: 0.4pt solid gray; text-align: left; vertical-align: top }
	th { width: 23% }
	td p { margin: 0; white-space: pre-wrap }
	.amount { width: 22%; text-align: right; font-variant-numeric: tabular-nums }
	.total > * { font-weight: bold }
	.net { display: flex; justify-content: space-between; margin-top: 6mm; padding: 3mm 2mm;
		border-block: 1pt dashed; font-size: 14pt; font-weight: bold }
	.mark { padding: 2mm; border: 1pt solid; text-align: center; font-weight: bold }
	small { display: block; margin-top: 2mm; font-size: 7.5pt }`;

// Prettier would lay these templates out as HTML, and its line breaks would be printed.
// prettier-ignore
const facts = (rows) =>
	html`<table>${rows.map(({ label, value, hint }) =>
		html`<tr><th>${label}</th><td>${[value, hint].filter(Boolean).join(" · ")}</td></tr>`)}</table>`;

// prettier-ignore
const amounts = (rows, label, total) =>
	html`<table>${rows.map((row) =>
		html`<tr><th>${row.label}</th><td>${row.hint}</td><td class="amount">${row.value}</td></tr>`)}
		<tr class="total"><th>${label}</th><td></td><td class="amount">${formatWon(total)}</td></tr></table>`;

// prettier-ignore
const clauseTable = (clauses, language) =>
	html`<table lang="${language}">${clauses.map(({ [language]: { heading, lines } }, index) =>
		html`<tr><th>${index + 1}. ${heading}</th><td>${lines.map((line) => html`<p>${line}</p>`)}</td></tr>`)}</table>`;

/**
 * The Korean text is the contract. A reader of English gets its translation after the signatures.
 */
function contractArticle(contract) {
	const { shopName, workerName, version, clauses, hash, status } = contract;
	return html`<article>
		<h1>${t("papers.contract.title")}</h1>
		<p>${shopName} · ${workerName} · ${t("papers.contract.version", { version })}</p>
		${status !== "signed" && html`<p class="mark">${t(`papers.stage.${status}`)}</p>`}
		${clauseTable(clauses, "ko")}
		<div class="together">
			<h2>${t("papers.contract.signatures")}</h2>
			${facts(signatureRows(contract))}
			${hash && html`<small>${t("papers.contract.hash")} ${hash}</small>`}
		</div>
		${i18n.language === "en" && [html`<h2>${t("papers.contract.translation")}</h2>`, clauseTable(clauses, "en")]}
	</article>`;
}

function payslipArticle(payslip) {
	return html`<article>
		<h1>${t(payslip.replaces ? "papers.payslip.correctedTitle" : "papers.payslip.title")}</h1>
		<p>${payslip.shopName}</p>
		${payslip.replacedBy && html`<p class="mark">${t("papers.payslip.wasReplaced")}</p>`}
		${facts([...headingRows(payslip), ...hourRows(payslip)])}
		<h2>${t("papers.payslip.pay")}</h2>
		${amounts(payRows(payslip), t("papers.payslip.gross"), payslip.gross)}
		<h2>${t("papers.payslip.deductions")}</h2>
		${amounts(deductionRows(payslip, payslip.household), t("papers.payslip.deducted"), payslip.deducted)}
		<div class="net">
			<span>${t("papers.payslip.net")}</span><span>${formatWon(payslip.net)}</span>
		</div>
		<small>${t("papers.payslip.number")} ${payslip.id}</small>
	</article>`;
}

const page = (title, body) => a4Page({ title, css: CSS, body });

export const contractPage = (contract) =>
	page(`${t("papers.contract.title")} ${contract.workerName}`, contractArticle(contract));

export const payslipPage = (payslip) =>
	page(
		`${t("papers.payslip.title")} ${nameOf(payslip.workerName)} ${payslip.to}`,
		payslipArticle(payslip),
	);

export const recordsPage = ({ contracts, payslips }) =>
	page(t("papers.keep.title"), [
		...contracts.map(contractArticle),
		...payslips.map(payslipArticle),
	]);
