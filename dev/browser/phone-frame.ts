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
