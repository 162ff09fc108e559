<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<title>Spoolight controls</title>
		<link rel="icon" href="/icon.png" />
		<link rel="stylesheet" href="/control-page.css" />
		<script type="module" src="/control-page.js"></script>
	</head>
	<body>
		<header>
			<img src="/icon.png" alt="" width="56" height="56" />
			<div>
				<h1>Spoolight controls</h1>
				<p id="status" role="status">Connecting…</p>
			</div>
		</header>
		<main>
			<h2>Phone</h2>
			<section id="device" class="card" aria-label="Phone"></section>
			<h2>Servers</h2>
			<div id="servers"></div>
		</main>
	</body>
</html>
