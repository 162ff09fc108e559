import BottomSheet from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { SHEET_ANIMATION, SheetHandle } from "~/components/sheet/sheet-host";
import type { Rect } from "~/formats/geometry";
import { createRectStyle } from "../../player-layout";
import { useBackOverride } from "../../use-back-override";

const SNAP_POINTS = ["100%"];

interface PanelSheetProps {
	area: Rect;
	children: ReactNode;
	onClose(): void;
}

/** A sheet that fills `area` and, unlike those of `useSheet`, leaves the video undimmed. */
export function PanelSheet({ area, children, onClose }: PanelSheetProps): ReactNode {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	useBackOverride(onClose);
	return (
		<>
			<Pressable accessible={false} onPress={onClose} style={StyleSheet.absoluteFillObject} />
			<View style={[createRectStyle(area), styles.area]}>
				<BottomSheet
					accessible={false}
					accessibilityRole="none"
					accessibilityLabel={null}
					animationConfigs={SHEET_ANIMATION}
					snapPoints={SNAP_POINTS}
					enableDynamicSizing={false}
					enableContentPanningGesture={false}
					enableOverDrag={false}
					enablePanDownToClose
					backgroundComponent={PanelBackground}
					handleComponent={SheetHandle}
					onClose={onClose}
				>
					<View role="dialog" aria-label={t("subtitles.title")} style={styles.body(insets.right)}>
						{children}
					</View>
				</BottomSheet>
			</View>
		</>
	);
}

/** Opaque, because only the black of the screen lies behind it. */
function PanelBackground(): ReactNode {
	return <View style={styles.background} />;
}

const styles = StyleSheet.create((theme) => ({
	area: { overflow: "hidden" },
	body: (rightInset: number) => ({ flex: 1, paddingRight: rightInset }),
	background: {
		...StyleSheet.absoluteFillObject,
		borderTopLeftRadius: theme.radius.card,
		borderTopRightRadius: theme.radius.card,
		backgroundColor: theme.colors.background,
	},
}));
