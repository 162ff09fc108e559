import type { ReactNode } from "react";
import { EditIcon } from "~/primitives/icons";
import { useSheet } from "~/state/sheet";
import { ActionRow } from "./action-row";
import { NameSheet, type NameSheetProps } from "./name-sheet";

/** An `ActionRow` that opens a `NameSheet`. */
export function RenameRow({ label, ...sheetProps }: NameSheetProps & { label: string }): ReactNode {
	const { openSheet } = useSheet();
	return (
		<ActionRow
			icon={EditIcon}
			label={label}
			onPress={() => openSheet(<NameSheet {...sheetProps} />)}
		/>
	);
}
