import { useFonts } from "expo-font";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ListRow } from "~/components/list-row";
import { ConfirmationSheet } from "~/components/sheet/confirmation-sheet";
import type { ImportedFont } from "~/database/font-repository";
import { deleteImportedFont } from "~/domain/subtitles/imported-fonts";
import { IconButton } from "~/primitives/icon-button";
import { DeleteIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { useAppContext } from "~/state/app-context";
import { useSheet } from "~/state/sheet";

export function FontRow({ font }: { font: ImportedFont }): ReactNode {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const name = font.family;
	const confirmation = (
		<ConfirmationSheet
			title={t("subtitles.fonts.deleteTitle", { name })}
			message={t("subtitles.fonts.deleteMessage")}
			confirmLabel={t("common.delete")}
			onConfirm={(context) => deleteImportedFont(context, font)}
		/>
	);
	const deleteButton = (
		<IconButton
			icon={DeleteIcon}
			label={t("subtitles.fonts.delete", { name })}
			onPress={() => openSheet(confirmation)}
		/>
	);
	return (
		<ListRow
			title={name}
			caption={font.fileName}
			actions={<View style={styles.edgeAligned}>{deleteButton}</View>}
		>
			{/* `useFonts` loads once per mount, and the list recycles rows. */}
			<FontPreview key={font.id} font={font} />
		</ListRow>
	);
}

function FontPreview({ font }: { font: ImportedFont }): ReactNode {
	const { t } = useTranslation();
	const { fileStorage } = useAppContext();
	const fontFamily = `imported-${font.id}`;
	const [isLoaded, error] = useFonts({ [fontFamily]: fileStorage.getUri(font.filePath) });
	if (error) {
		return (
			<Text variant="caption" color="secondaryText">
				{t("subtitles.fonts.noPreview")}
			</Text>
		);
	}
	return (
		<Text numberOfLines={2} style={[styles.preview, isLoaded ? { fontFamily } : styles.hidden]}>
			{t("subtitles.fonts.sample")}
		</Text>
	);
}

const styles = StyleSheet.create((theme) => ({
	preview: { marginTop: theme.space(0.75), fontSize: 22, lineHeight: 30 },
	hidden: { opacity: 0 },
	edgeAligned: { marginRight: -theme.space(1.5) },
}));
