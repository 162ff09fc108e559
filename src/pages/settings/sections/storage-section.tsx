import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { ListRow } from "~/components/list-row";
import { Section } from "~/components/section";
import { ConfirmationSheet } from "~/components/sheet/confirmation-sheet";
import { SwitchRow } from "~/components/switch-row";
import { clearCache } from "~/domain/cache/cache";
import { setWifiOnly } from "~/domain/downloads/download-queue";
import { Button } from "~/primitives/button";
import { Text } from "~/primitives/text";
import { useSettings } from "~/queries/settings";
import { useCacheSizeBytes } from "~/queries/storage";
import { useWorkflow } from "~/queries/use-workflow";
import { useSheet } from "~/state/sheet";
import { formatFileSize } from "~/translations/format-media";

export function StorageSection(): ReactNode {
	const { t } = useTranslation();
	const { downloadOnWifiOnly } = useSettings();
	const { mutate } = useWorkflow(setWifiOnly);
	return (
		<Section title={t("downloads.storage.title")}>
			<SwitchRow
				title={t("downloads.storage.wifiOnly")}
				isOn={downloadOnWifiOnly}
				onChange={mutate}
			/>
			<CacheRow />
		</Section>
	);
}

function CacheRow(): ReactNode {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const { data: sizeBytes, refetch } = useCacheSizeBytes();
	const confirmation = (
		<ConfirmationSheet
			title={t("downloads.storage.clearTitle")}
			message={t("downloads.storage.clearMessage")}
			confirmLabel={t("downloads.storage.clearCache")}
			onConfirm={async (context) => {
				await clearCache(context);
				await refetch();
			}}
		/>
	);
	return (
		<ListRow
			title={t("downloads.storage.cache")}
			trailing={
				<Text testID="cache-size" color="secondaryText" style={styles.size}>
					{sizeBytes === undefined ? "" : formatFileSize(sizeBytes)}
				</Text>
			}
			actions={
				<Button
					size="small"
					label={t("downloads.storage.clear")}
					isDisabled={sizeBytes === 0}
					onPress={() => openSheet(confirmation)}
				/>
			}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	size: { marginRight: theme.space(1.5) },
}));
