import type { OrientationMode } from "~/services/display";

/** True in a desktop window. Touch devices, narrow windows and the frame's own page run the app directly. */
export function needsPhoneFrame(): boolean {
	return (
		window.frameElement === null &&
		window.matchMedia("(pointer: fine) and (min-width: 1000px)").matches
	);
}

/** Loads this page again inside a phone-sized frame; `public/index.html` styles it. */
export function showPhoneFrame(): void {
	const frame = document.createElement("iframe");
	frame.title = "Spoolight";
	frame.src = window.location.href;
	document.body.className = "desktop";
	document.body.replaceChildren(frame);
}

/** Marks the outer page with `mode`. Without a frame, the window keeps its own orientation. */
export function rotatePhoneFrame(mode: OrientationMode): void {
	(window.frameElement?.ownerDocument ?? document).body.dataset.orientation = mode;
}
