import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { HEADER_BAR_HEIGHT } from "~/components/screen/screen-header";
import { IconButton } from "~/primitives/icon-button";
import { BackIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";

export function MapHeader({
	onClose,
	children,
}: PropsWithChildren<{ onClose(): void }>): ReactNode {
	const { t } = useTranslation();
	return (
		<View style={styles.bar}>
			<IconButton icon={BackIcon} label={t("common.back")} onPress={onClose} />
			<Text role="heading" variant="section" numberOfLines={1} style={styles.title}>
				{t("player.contentMap.title")}
			</Text>
			{children}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	bar: {
		minHeight: HEADER_BAR_HEIGHT,
		flexDirection: "row",
		alignItems: "center",
		gap: theme.space(1),
		paddingLeft: theme.space(0.5),
		paddingRight: theme.screenMargin,
	},
	title: { flex: 1 },
}));
