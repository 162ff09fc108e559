import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionRow } from "~/components/sheet/action-row";
import { ConfirmationSheet } from "~/components/sheet/confirmation-sheet";
import { NameSheet } from "~/components/sheet/name-sheet";
import { SheetBody } from "~/components/sheet/sheet-body";
import { hasSourceForm, openSourceForm } from "~/components/source-navigation";
import { removeSource } from "~/domain/sources/remove-source";
import { renameSource, sourceNameSchema } from "~/domain/sources/rename-source";
import { cancelSync, syncSource } from "~/domain/sync/sync-source";
import type { Source, SourceType } from "~/models/source";
import { ClearIcon, DeleteIcon, EditIcon, SettingsIcon, SyncIcon } from "~/primitives/icons";
import { useSyncState } from "~/queries/sources";
import { useWorkflow } from "~/queries/use-workflow";
import { useAppContext } from "~/state/app-context";
import { useSheet } from "~/state/sheet";

const REMOVAL_MESSAGE_KEYS = {
	local_folder: "localFolder",
	imported: "imported",
	server_a: "server",
	server_b: "server",
	webdav: "share",
	smb: "share",
	link: "links",
} as const satisfies Record<SourceType, string>;

export function SourceActionSheet({ source }: { source: Source }): ReactNode {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const nameSheet = (
		<NameSheet
			title={t("sources.rename")}
			initialName={source.name}
			nameSchema={sourceNameSchema}
			onSave={(context, name) => renameSource(context, source.id, name)}
		/>
	);
	const confirmationSheet = (
		<ConfirmationSheet
			title={t("sources.remove.title", { name: source.name })}
			message={t(`sources.remove.messages.${REMOVAL_MESSAGE_KEYS[source.type]}`)}
			confirmLabel={t("sources.remove.action")}
			onConfirm={(context) => removeSource(context, source.id)}
		/>
	);
	return (
		<SheetBody title={source.name}>
			<SyncAction sourceId={source.id} />
			<ActionRow icon={EditIcon} label={t("common.rename")} onPress={() => openSheet(nameSheet)} />
			{hasSourceForm(source) && (
				<ActionRow
					icon={SettingsIcon}
					label={t("common.edit")}
					onPress={() => openSourceForm(source)}
				/>
			)}
			<ActionRow
				icon={DeleteIcon}
				label={t("sources.remove.action")}
				isDestructive
				onPress={() => openSheet(confirmationSheet)}
			/>
		</SheetBody>
	);
}

function SyncAction({ sourceId }: { sourceId: string }): ReactNode {
	const { t } = useTranslation();
	const context = useAppContext();
	const { isScanning } = useSyncState(sourceId);
	const sync = useWorkflow(syncSource);
	return isScanning ? (
		<ActionRow
			icon={ClearIcon}
			label={t("sources.scan.stop")}
			onPress={() => cancelSync(context, sourceId)}
		/>
	) : (
		<ActionRow icon={SyncIcon} label={t("sources.syncNow")} onPress={() => sync.mutate(sourceId)} />
	);
}
