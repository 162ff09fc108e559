import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { EmptyState } from "~/components/empty-state";
import { useMediaNavigation } from "~/components/media/use-media-navigation";
import { RetryButton } from "~/components/playback/retry-button";
import { getErrorCode } from "~/models/app-error";
import { Button } from "~/primitives/button";
import { ErrorIcon, UnplayableIcon } from "~/primitives/icons";
import { getErrorText } from "~/translations/error-text";

interface ClipFailureProps {
	mediaId: string;
	sourceId: string | undefined;
	error: unknown;
	onRetry(): void;
	onNext(): void;
}

/** For an unsupported format it leads to the Player, which offers the compatibility engine or a download. */
export function ClipFailure({
	mediaId,
	sourceId,
	error,
	onRetry,
	onNext,
}: ClipFailureProps): ReactNode {
	const { t } = useTranslation();
	const { openPlayer } = useMediaNavigation();
	const { title, hint } = getErrorText(error);
	const isUnsupported = getErrorCode(error) === "unsupported_format";
	return (
		<View style={styles.scrim}>
			<EmptyState
				icon={isUnsupported ? UnplayableIcon : ErrorIcon}
				title={title}
				message={isUnsupported ? t("feed.unsupportedHint") : hint}
			>
				{isUnsupported ? (
					<Button label={t("feed.openPlayer")} onPress={() => openPlayer({ mediaId })} />
				) : (
					<RetryButton sourceId={sourceId} onRetry={onRetry} />
				)}
				<Button variant="tonal" label={t("player.next")} onPress={onNext} />
			</EmptyState>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	scrim: { flex: 1, backgroundColor: theme.colors.overlay },
}));
