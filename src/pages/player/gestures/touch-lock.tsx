import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { FadingView, OverlayBadge, OverlayLayer } from "~/components/playback/overlay-layer";
import { Icon } from "~/primitives/icon";
import { LockIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { useBackOverride } from "../use-back-override";
import { useTransientValue } from "./use-transient-value";

const HINT_DURATION_MS = 3000;
const UNLOCK_HOLD_MS = 700;

/** Takes every touch. A long press unlocks; any other touch shows how. */
export function TouchLock({ onUnlock }: { onUnlock(): void }): ReactNode {
	const { t } = useTranslation();
	const [isHintVisible, setIsHintVisible] = useTransientValue(HINT_DURATION_MS, true);
	useBackOverride(() => setIsHintVisible(true));

	return (
		<Pressable
			role="button"
			aria-label={t("player.lock.unlock")}
			accessibilityActions={[{ name: "activate" }]}
			onAccessibilityAction={onUnlock}
			delayLongPress={UNLOCK_HOLD_MS}
			onPressIn={() => setIsHintVisible(true)}
			onLongPress={onUnlock}
			style={StyleSheet.absoluteFillObject}
		>
			<OverlayLayer pointerEvents="none">
				{isHintVisible && (
					<FadingView>
						<OverlayBadge>
							<Icon icon={LockIcon} variant="bold" size={18} />
							<Text variant="label" style={styles.hint}>
								{t("player.lock.hint")}
							</Text>
						</OverlayBadge>
					</FadingView>
				)}
			</OverlayLayer>
		</Pressable>
	);
}

const styles = StyleSheet.create({
	hint: { flexShrink: 1 },
});
