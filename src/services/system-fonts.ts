/** The fonts that Skia can use for a subtitle that supplies none. */
export interface SystemFonts {
	installedFamilies: string[];
	/** Replaces a missing family. It is installed, or it is the family of `defaultFontFile`. */
	defaultFamily: string;
	/** Needed only where Skia has no access to installed fonts. */
	defaultFontFile?: Uint8Array;
}
