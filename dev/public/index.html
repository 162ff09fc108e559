<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
		<title>Spoolight</title>
		<style>
			html,
			body,
			#root {
				height: 100%;
				margin: 0;
				overflow: clip;
			}
			#root {
				display: flex;
				user-select: none;
			}
			* {
				scrollbar-width: none;
			}
			input {
				outline: none;
			}

			/* react-native-safe-area-context reads the insets from this element's padding. */
			body > div[style*="safe-area-inset"] {
				padding: 47px 0 34px !important;
				@media (orientation: landscape) {
					padding: 0 47px 21px !important;
				}
			}

			.desktop {
				display: grid;
				place-items: center;
				background: #111;
			}
			.desktop iframe {
				width: 390px;
				height: min(844px, 100vh - 48px);
				border: 8px solid #000;
				border-radius: 48px;
				box-shadow: 0 0 0 2px #3a3a3a;
			}
			.desktop[data-orientation="landscape"] iframe {
				width: 844px;
				height: 390px;
			}

			/* Stands in for the backlight, whose level is 0.5 unless the Player overrides it. */
			:root[style*="--brightness"] video {
				filter: brightness(calc(0.5 + var(--brightness)));
			}
		</style>
	</head>
	<body>
		<div id="root"></div>
	</body>
</html>
