import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { DownloadActions } from "~/components/media/actions/download-actions";
import { FavouriteAction } from "~/components/media/actions/favourite-action";
import { MoreButton } from "~/components/more-button";
import { SectionHeader } from "~/components/section-header";
import { ActionRow } from "~/components/sheet/action-row";
import { OptionList } from "~/components/sheet/option-sheet";
import { SheetBody } from "~/components/sheet/sheet-body";
import { type FolderLocation, setFolderContentType } from "~/domain/sources/folder-content-type";
import { syncSource } from "~/domain/sync/sync-source";
import { FOLDER_CONTENT_TYPES } from "~/models/folder-content-type";
import type { MediaEntry } from "~/models/media-item";
import { SyncIcon } from "~/primitives/icons";
import { useFolderContentType } from "~/queries/folders";
import { useWorkflow } from "~/queries/use-workflow";
import { useSheet } from "~/state/sheet";

interface FolderMenuProps {
	title: string;
	sourceId: string;
	/** Null for the source's root, and undefined while it loads. */
	folder: MediaEntry | null | undefined;
}

export function FolderMenuButton(props: FolderMenuProps): ReactNode {
	const { openSheet } = useSheet();
	return (
		<MoreButton
			name={props.title}
			onPress={() => props.folder !== undefined && openSheet(<FolderMenu {...props} />)}
		/>
	);
}

function FolderMenu({ title, sourceId, folder }: FolderMenuProps): ReactNode {
	const { t } = useTranslation();
	const sync = useWorkflow(syncSource);
	return (
		<SheetBody title={title}>
			<ActionRow
				icon={SyncIcon}
				label={t("library.refresh")}
				onPress={() => sync.mutate(sourceId)}
			/>
			{folder && <FavouriteAction entry={folder} />}
			{folder && <DownloadActions entry={folder} />}
			<ContentTypeOptions sourceId={sourceId} folderPath={folder?.item.path ?? ""} />
		</SheetBody>
	);
}

/** Renders nothing for a source that classifies its own items. */
function ContentTypeOptions({ sourceId, folderPath }: FolderLocation): ReactNode {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	const { data: selectedType } = useFolderContentType(sourceId, folderPath);
	const { mutate } = useWorkflow(setFolderContentType);
	if (!selectedType) {
		return null;
	}
	return (
		<View style={styles.section}>
			<SectionHeader title={t("library.contentType.title")} />
			<OptionList
				title={t("library.contentType.title")}
				options={FOLDER_CONTENT_TYPES.map((value) => ({
					value,
					label: t(`library.contentType.${value}`),
					caption: value === "automatic" ? t("library.contentType.automaticCaption") : undefined,
				}))}
				value={selectedType}
				onChange={(contentType) => {
					closeSheet();
					mutate({ sourceId, folderPath, contentType });
				}}
			/>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	section: { marginTop: theme.space(1.5) },
}));
