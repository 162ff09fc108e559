import { atom, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { Keyboard } from "react-native";

interface SheetOptions {
	/** False keeps the sheet open until `closeSheet` is called. */
	isDismissible?: boolean;
}

export interface SheetState {
	id: number;
	content: ReactNode;
	isDismissible: boolean;
	isClosing: boolean;
}

/** The one open sheet. Opening another replaces it. */
export const sheetAtom = atom<SheetState | null>(null);

/** Ids are never reused: a sheet with the key of one that just closed would stay closed. */
const lastSheetIdAtom = atom(0);

const openSheetAtom = atom(null, (get, set, content: ReactNode, options?: SheetOptions) => {
	const id = get(lastSheetIdAtom) + 1;
	set(lastSheetIdAtom, id);
	set(sheetAtom, { id, content, isDismissible: options?.isDismissible ?? true, isClosing: false });
});

/** Unmounts the sheet `id`, unless another sheet has replaced it. */
export const removeSheetAtom = atom(null, (get, set, id: number) => {
	if (get(sheetAtom)?.id === id) {
		set(sheetAtom, null);
	}
});

interface SheetControls {
	openSheet(content: ReactNode, options?: SheetOptions): void;
	closeSheet(): void;
}

export function useSheet(): SheetControls {
	const setSheet = useSetAtom(sheetAtom);
	const openSheet = useSetAtom(openSheetAtom);
	return {
		openSheet: (content, options) => {
			// The keyboard of a field on the screen would cover the sheet.
			Keyboard.dismiss();
			openSheet(content, options);
		},
		closeSheet: () => setSheet((sheet) => sheet && { ...sheet, isClosing: true }),
	};
}
