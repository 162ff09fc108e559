import type { ReactNode } from "react";
import { DeleteIcon } from "~/primitives/icons";
import { useSheet } from "~/state/sheet";
import { ActionRow } from "./action-row";
import { ConfirmationSheet, type ConfirmationSheetProps } from "./confirmation-sheet";

/** A destructive `ActionRow` that opens a `ConfirmationSheet`. */
export function DeleteRow({
	label,
	...sheetProps
}: ConfirmationSheetProps & { label: string }): ReactNode {
	const { openSheet } = useSheet();
	return (
		<ActionRow
			icon={DeleteIcon}
			label={label}
			isDestructive
			onPress={() => openSheet(<ConfirmationSheet {...sheetProps} />)}
		/>
	);
}
