/** Serves the origin private file system at `/storage/`, as a phone serves `file://` URIs. */
const PATH_PREFIX = "/storage/";

self.addEventListener("install", () => self.skipWaiting());
self.addEventListener("message", (event) => event.waitUntil(self.clients.claim()));
self.addEventListener("fetch", (event) => {
	const { origin, pathname } = new URL(event.request.url);
	if (origin === self.origin && pathname.startsWith(PATH_PREFIX)) {
		const path = decodeURIComponent(pathname.slice(PATH_PREFIX.length));
		event.respondWith(
			serveFile(path, event.request).catch(() => new Response(null, { status: 404 })),
		);
	}
});

async function openFile(path) {
	const segments = path.split("/");
	const fileName = segments.pop();
	let directory = await navigator.storage.getDirectory();
	for (const segment of segments) {
		directory = await directory.getDirectoryHandle(segment);
	}
	return (await directory.getFileHandle(fileName)).getFile();
}

async function serveFile(path, request) {
	const file = await openFile(path);
	const range = /bytes=(\d+)-(\d*)/.exec(request.headers.get("Range") ?? "");
	if (!range) {
		// Lets the browser keep an image in memory, as expo-image does on a phone.
		return new Response(file, { headers: { "Cache-Control": "max-age=3600" } });
	}
	const startOffset = Number(range[1]);
	const body = file.slice(startOffset, range[2] ? Number(range[2]) + 1 : file.size, file.type);
	return new Response(body, {
		status: 206,
		headers: {
			"Content-Length": String(body.size),
			"Content-Range": `bytes ${startOffset}-${startOffset + body.size - 1}/${file.size}`,
		},
	});
}
