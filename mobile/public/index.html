<!doctype html>
<html lang="%LANG_ISO_CODE%">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
		<title>%WEB_TITLE%</title>
		<style>
			html,
			body,
			#root {
				height: 100%;
			}
			/* Korean lines break between words, not inside them. */
			body {
				overflow: hidden;
				background: #0c0f17;
				word-break: keep-all;
			}
			#root {
				display: flex;
			}
			/* The bases of components/ui/host.web.jsx. :where lets every other style override them. */
			:where(.view, .text) {
				position: relative;
				box-sizing: border-box;
				margin: 0;
				padding: 0;
				border: 0 solid;
			}
			:where(.view) {
				z-index: 0;
				display: flex;
				flex-direction: column;
				flex-shrink: 0;
				align-content: flex-start;
				align-items: stretch;
				min-width: 0;
				min-height: 0;
			}
			:where(.text) {
				display: inline;
				font-family:
					-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif;
				text-align: start;
				white-space: pre-wrap;
				overflow-wrap: break-word;
			}
			:where(.line) {
				max-width: 100%;
				overflow: hidden;
				text-overflow: ellipsis;
				white-space: nowrap;
			}
			:where(.lines) {
				display: -webkit-box;
				max-width: 100%;
				overflow: clip;
				-webkit-box-orient: vertical;
			}
			:where(.button) {
				background: none;
				cursor: pointer;
				touch-action: manipulation;
			}
			.button:enabled:active {
				opacity: 0.7;
			}
			@media (prefers-reduced-motion: reduce) {
				* {
					animation-duration: 1ms !important;
					animation-iteration-count: 1 !important;
					transition: none !important;
				}
			}
		</style>
	</head>
	<body>
		<div id="root"></div>
	</body>
</html>
