import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { ListRow } from "~/components/list-row";
import { Screen } from "~/components/screen/screen";
import { ScreenScrollView } from "~/components/screen/screen-scroll";
import { Icon } from "~/primitives/icon";
import { IconTile } from "~/primitives/icon-tile";
import { ChevronIcon, ImportIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { useFileImport } from "./use-file-import";

export function AddSourcePage(): ReactNode {
	const { t } = useTranslation();
	const startImport = useFileImport();
	return (
		<Screen title={t("sources.addSource")}>
			<ScreenScrollView>
				<Text role="heading" variant="caption" color="secondaryText" style={styles.groupTitle}>
					{t("sources.choices.onThisPhone")}
				</Text>
				<ListRow
					title={t("sources.choices.importFiles.title")}
					caption={t("sources.choices.importFiles.description")}
					leading={<IconTile icon={ImportIcon} />}
					trailing={<Icon icon={ChevronIcon} size={18} />}
					onPress={startImport}
				/>
			</ScreenScrollView>
		</Screen>
	);
}

const styles = StyleSheet.create((theme) => ({
	groupTitle: { paddingHorizontal: theme.screenMargin, paddingTop: theme.space(1) },
}));
