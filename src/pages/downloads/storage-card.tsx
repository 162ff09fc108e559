import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ProgressBar } from "~/primitives/progress-bar";
import { Text } from "~/primitives/text";
import { useStorageUsage } from "~/queries/storage";
import { formatFileSize } from "~/translations/format-media";

const MIN_VISIBLE_FRACTION = 0.02;

export function StorageCard(): ReactNode {
	const { t } = useTranslation();
	const { data: usage } = useStorageUsage();
	const { usedBytes = 0, freeBytes = 0 } = usage ?? {};
	return (
		<View style={styles.card}>
			<View style={styles.sizes}>
				<Text variant="item" isTabular>
					{usage
						? t("downloads.usedSize", { size: formatFileSize(usedBytes) })
						: t("common.loading")}
				</Text>
				<Text variant="caption" color="secondaryText" isTabular>
					{usage && t("downloads.freeSize", { size: formatFileSize(freeBytes) })}
				</Text>
			</View>
			<ProgressBar
				fraction={
					usedBytes === 0 ? 0 : Math.max(MIN_VISIBLE_FRACTION, usedBytes / (usedBytes + freeBytes))
				}
			/>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	card: {
		gap: theme.space(1.25),
		marginHorizontal: theme.screenMargin,
		padding: theme.space(1.75),
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.surface,
	},
	sizes: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "baseline",
		justifyContent: "space-between",
		columnGap: theme.space(1),
	},
}));
