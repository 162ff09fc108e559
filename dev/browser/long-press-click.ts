/** Drops the click that Chromium sends after a long press, to the sheet that has opened below the finger. */
let wasSheetOpenAtPress = false;

function recordPress(): void {
	wasSheetOpenAtPress = document.querySelector("[role=dialog]") !== null;
}

function filterClick(event: PointerEvent): void {
	const isInSheet = event.target instanceof Element && event.target.closest("[role=dialog]");
	if (event.pointerType === "touch" && isInSheet && !wasSheetOpenAtPress) {
		event.stopPropagation();
	}
}

window.addEventListener("pointerdown", recordPress, { capture: true });
window.addEventListener("click", filterClick, { capture: true });
