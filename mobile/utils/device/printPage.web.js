let frame;

/**
 * Opens the print dialog for a page of HTML. The hidden frame is kept until the next call, because
 * some browsers read it only after `print()` has returned.
 */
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
