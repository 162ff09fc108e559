import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "~/primitives/button";
import { ErrorIcon } from "~/primitives/icons";
import { EmptyState } from "../empty-state";

interface FailureScreenProps {
	cause: "startupFailure" | "renderFailure";
	onRetry(): void;
}

/** Needs no provider, so that it can render when the app itself cannot. */
export function FailureScreen({ cause, onRetry }: FailureScreenProps): ReactNode {
	const { t } = useTranslation();
	return (
		<View style={styles.screen}>
			<EmptyState
				icon={ErrorIcon}
				title={t(`common.${cause}.title`)}
				message={t(`common.${cause}.hint`)}
			>
				<Button label={t("common.retry")} onPress={onRetry} />
			</EmptyState>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	screen: { flex: 1, backgroundColor: theme.colors.background },
}));
