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
