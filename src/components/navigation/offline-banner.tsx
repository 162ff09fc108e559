import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "~/primitives/icon";
import { OfflineIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";

export const OFFLINE_BANNER_HEIGHT = 28;

export function OfflineBanner(): ReactNode {
	const { t } = useTranslation();
	return (
		<View role="status" style={styles.banner}>
			<Icon icon={OfflineIcon} size={16} />
			<Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.15} style={styles.message}>
				{t("downloads.offlineBanner")}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	banner: {
		height: OFFLINE_BANNER_HEIGHT,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: theme.space(0.75),
		paddingHorizontal: theme.space(1),
		backgroundColor: theme.colors.surface,
	},
	message: { flexShrink: 1 },
}));
