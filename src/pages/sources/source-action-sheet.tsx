import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionRow } from "~/components/sheet/action-row";
import { ConfirmationSheet } from "~/components/sheet/confirmation-sheet";
import { SheetBody } from "~/components/sheet/sheet-body";
import { removeSource } from "~/domain/sources/remove-source";
import type { Source } from "~/models/source";
import { DeleteIcon } from "~/primitives/icons";
import { useSheet } from "~/state/sheet";

export function SourceActionSheet({ source }: { source: Source }): ReactNode {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const confirmation = (
		<ConfirmationSheet
			title={t("sources.remove.title", { name: source.name })}
			message={t("sources.remove.message")}
			confirmLabel={t("sources.remove.action")}
			onConfirm={(context) => removeSource(context, source.id)}
		/>
	);
	return (
		<SheetBody title={source.name}>
			<ActionRow
				icon={DeleteIcon}
				label={t("sources.remove.action")}
				isDestructive
				onPress={() => openSheet(confirmation)}
			/>
		</SheetBody>
	);
}
