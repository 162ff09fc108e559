/** Closes gaps between the libraries' browser builds and their native behaviour. */
import { AccessibilityInfo, Appearance, TextInput } from "react-native";

// react-native-web always reports a screen reader, which would keep the Player's controls visible.
Object.assign(AccessibilityInfo, { isScreenReaderEnabled: async () => false });

// react-native-web lacks `setColorScheme`, and a page cannot restyle the system's pickers.
Object.assign(Appearance, { setColorScheme: () => undefined });

// @gorhom/bottom-sheet calls `currentlyFocusedInput`, which react-native-web lacks.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

// expo-video ignores the promise of `play`. A real failure also arrives as an `error` event.
const playMedia = HTMLMediaElement.prototype.play;
HTMLMediaElement.prototype.play = function play(): Promise<void> {
	return playMedia.call(this).catch(() => undefined);
};

// expo-video sets `src` directly, and React sets it again on the next render, which would reload the video.
HTMLVideoElement.prototype.setAttribute = function setAttribute(name, value): void {
	if (this.getAttribute(name) !== value) {
		Element.prototype.setAttribute.call(this, name, value);
	}
};

// expo-video lists no tracks here, so the engine cannot tell that only the audio would play. An empty `src` fails.
document.addEventListener(
	"loadeddata",
	({ target }) => {
		if (target instanceof HTMLVideoElement && target.videoWidth === 0) {
			target.src = "";
		}
	},
	{ capture: true },
);

// expo-image has a memory cache on a phone. A browser drops an image that no element refers to.
const MAX_RETAINED_IMAGE_COUNT = 200;
const retainedImages: HTMLImageElement[] = [];
document.addEventListener(
	"load",
	({ target }) => {
		if (target instanceof HTMLImageElement) {
			retainedImages.unshift(Object.assign(new Image(), { src: target.src }));
			retainedImages.splice(MAX_RETAINED_IMAGE_COUNT);
		}
	},
	{ capture: true },
);

// A long press would otherwise open the browser's own menu.
window.addEventListener("contextmenu", (event) => {
	if (event.pointerType === "touch") {
		event.preventDefault();
	}
});

// Focusing a field in a sheet that is still sliding in would scroll the sheet out of position.
HTMLInputElement.prototype.focus = function focus(options): void {
	const preventScroll = this.closest("[role=dialog]") !== null;
	HTMLElement.prototype.focus.call(this, { preventScroll, ...options });
};

// A native stack keeps a covered screen's layout. The browser's hides it, and its lists would lay out again at size 0.
window.ResizeObserver = class extends ResizeObserver {
	constructor(onResize: ResizeObserverCallback) {
		super((entries, observer) => {
			const visibleEntries = entries.filter(({ target }) => target.checkVisibility());
			if (visibleEntries.length > 0) {
				onResize(visibleEntries, observer);
			}
		});
	}
};
