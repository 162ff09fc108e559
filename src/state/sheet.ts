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

interface SheetControls {
	openSheet(content: ReactNode, options?: SheetOptions): void;
	closeSheet(): void;
}

export function useSheet(): SheetControls {
	const setSheet = useSetAtom(sheetAtom);
	return {
		openSheet: (content, options) => {
			// The keyboard of a field on the screen would cover the sheet.
			Keyboard.dismiss();
			setSheet((previous) => ({
				id: (previous?.id ?? 0) + 1,
				content,
				isDismissible: options?.isDismissible ?? true,
				isClosing: false,
			}));
		},
		closeSheet: () => setSheet((sheet) => sheet && { ...sheet, isClosing: true }),
	};
}
