import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { EmptyState } from "~/components/empty-state";
import { Backdrop } from "~/components/screen/backdrop";
import { Button } from "~/primitives/button";
import { CheckIcon, RestartIcon } from "~/primitives/icons";

interface EndPageProps {
	onRestart(): void;
	onPrevious(): void;
}

export function EndPage({ onRestart, onPrevious }: EndPageProps): ReactNode {
	const { t } = useTranslation();
	return (
		<View style={styles.page}>
			<Backdrop />
			<EmptyState icon={CheckIcon} title={t("feed.end.title")} message={t("feed.end.message")}>
				<Button icon={RestartIcon} label={t("feed.end.restart")} onPress={onRestart} />
				<Button variant="tonal" label={t("player.previous")} onPress={onPrevious} />
			</EmptyState>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	page: { flex: 1, backgroundColor: theme.colors.background },
}));
