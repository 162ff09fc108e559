export interface PickedFile {
	uri: string;
	name: string;
	/** Null when the document provider does not report a size. */
	sizeBytes: number | null;
	/** The iOS picker returns a copy that the app owns. The Android picker returns the original. */
	isTemporaryCopy: boolean;
}

export interface FilePicker {
	/** Offers files of every type. Returns no files if the user cancels. */
	pickFiles(): Promise<PickedFile[]>;
}
