let frame;

/** Opens the print dialog on a page of HTML. The frame stays until the next, as some browsers print it late. */
export async function printPage(html) {
	frame?.remove();
	frame = Object.assign(document.createElement("iframe"), { srcdoc: html, inert: true });
	frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0";
	await new Promise((resolve) => {
		frame.onload = resolve;
		document.body.append(frame);
	});
	frame.contentWindow.print();
}

/** A browser makes a PDF through its print dialog, and names it after the page's title. */
export const sharePage = printPage;
