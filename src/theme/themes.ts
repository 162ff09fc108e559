const SPACING_UNIT = 8;

export const FADE_DURATION_MS = 200;
export const MIN_TOUCH_SIZE = 44;

const sharedTokens = {
	space: (unitCount: number): number => unitCount * SPACING_UNIT,
	screenMargin: 16,
	/** Keeps forms, sheets and messages readable on a tablet and in landscape. */
	maxContentWidth: 560,
	backdropOpacity: 0.28,
	/** The opacities of a hero's artwork behind its text. */
	heroOpacity: { title: 0.2, caption: 0.08 },
	radius: { control: 8, card: 16, pill: 999 },
	fonts: {
		regular: "Rubik_400Regular",
		medium: "Rubik_500Medium",
		mediumItalic: "Rubik_500Medium_Italic",
		semibold: "Rubik_600SemiBold",
	},
};

/** For anything drawn over artwork or video, in both themes. */
const overlayColors = {
	onArtwork: "#ffffff",
	overlay: "rgba(23, 21, 20, 0.72)",
	overlayTrack: "rgba(255, 255, 255, 0.32)",
	subtitleBackground: "rgba(0, 0, 0, 0.45)",
	secondarySubtitle: "#ffe9a8",
};

const darkTheme = {
	...sharedTokens,
	isDark: true,
	colors: {
		...overlayColors,
		background: "#242120",
		text: "#ffffff",
		secondaryText: "rgba(255, 255, 255, 0.78)",
		fill: "#efefef",
		onFill: "#171514",
		surface: "rgba(255, 255, 255, 0.09)",
		divider: "rgba(255, 255, 255, 0.13)",
		track: "rgba(255, 255, 255, 0.24)",
		/** Lies over a blur, and keeps text readable where Android draws none. */
		blurTint: "rgba(36, 33, 32, 0.8)",
		/** Lies over the backdrop, and keeps text contrast at 4.5:1 for white or black artwork. */
		backdropScrim: "rgba(0, 0, 0, 0.22)",
		error: "#ffc5bd",
		destructiveFill: "#ff8f87",
	},
};

export type Theme = typeof darkTheme;

/** The colours that text and icons take. */
export type ForegroundColor = "text" | "secondaryText" | "onFill" | "onArtwork" | "error";

const lightTheme: Theme = {
	...sharedTokens,
	isDark: false,
	colors: {
		...overlayColors,
		background: "#efefef",
		text: "#242120",
		secondaryText: "rgba(0, 0, 0, 0.64)",
		fill: "#242120",
		// Must differ from the dark theme's `text`. Unistyles changes themes without telling React, which
		// would see no change when a label last rendered in the dark theme becomes selected.
		onFill: "#fefefe",
		surface: "rgba(255, 255, 255, 0.55)",
		divider: "rgba(0, 0, 0, 0.13)",
		track: "rgba(0, 0, 0, 0.2)",
		blurTint: "rgba(239, 239, 239, 0.8)",
		backdropScrim: "rgba(255, 255, 255, 0.2)",
		error: "#961710",
		destructiveFill: "#b3261e",
	},
};

export const themes = { light: lightTheme, dark: darkTheme };
