import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "~/components/list-row";
import { ActionRow } from "~/components/sheet/action-row";
import { DeleteRow } from "~/components/sheet/delete-row";
import { RenameRow } from "~/components/sheet/rename-row";
import { SheetBody } from "~/components/sheet/sheet-body";
import { SOURCE_ICONS } from "~/components/source-icons";
import { openSourceForm } from "~/components/source-navigation";
import { removeSource } from "~/domain/sources/remove-source";
import { renameSource, sourceNameSchema } from "~/domain/sources/rename-source";
import { cancelSync, syncSource } from "~/domain/sync/sync-source";
import { hasSourceLogin, type Source, type SourceType } from "~/models/source";
import { IconTile } from "~/primitives/icon-tile";
import { ClearIcon, SettingsIcon, SyncIcon } from "~/primitives/icons";
import { useSyncState } from "~/queries/sources";
import { useWorkflow } from "~/queries/use-workflow";
import { useAppContext } from "~/state/app-context";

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
	return (
		<SheetBody
			title={source.name}
			header={
				<ListRow
					title={source.name}
					caption={t(`sources.types.${source.type}`)}
					leading={<IconTile icon={SOURCE_ICONS[source.type]} />}
					hasDivider={false}
				/>
			}
		>
			<SyncAction sourceId={source.id} />
			<RenameRow
				label={t("common.rename")}
				title={t("sources.rename")}
				initialName={source.name}
				nameSchema={sourceNameSchema}
				onSave={(context, name) => renameSource(context, source.id, name)}
			/>
			{hasSourceLogin(source) && (
				<ActionRow
					icon={SettingsIcon}
					label={t("common.edit")}
					onPress={() => openSourceForm(source)}
				/>
			)}
			<DeleteRow
				label={t("sources.remove.action")}
				title={t("sources.remove.title", { name: source.name })}
				message={t(`sources.remove.messages.${REMOVAL_MESSAGE_KEYS[source.type]}`)}
				confirmLabel={t("sources.remove.action")}
				onConfirm={(context) => removeSource(context, source.id)}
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
