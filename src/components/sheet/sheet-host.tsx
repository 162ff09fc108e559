import BottomSheet, {
	BottomSheetBackdrop,
	type BottomSheetBackdropProps,
	type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { BlurFill } from "~/primitives/blur-fill";
import { focusedBlurTargetAtom } from "~/state/blur-target";
import { type SheetState, sheetAtom, useSheet } from "~/state/sheet";
import { useTheme } from "~/theme/use-theme";

export const SHEET_ANIMATION = { duration: 250 };

/** Renders the sheet that `useSheet` opened, above every screen. */
export function SheetHost(): ReactNode {
	const sheet = useAtomValue(sheetAtom);
	return sheet && <OpenSheet key={sheet.id} {...sheet} />;
}

function OpenSheet({ content, isDismissible, isClosing }: SheetState): ReactNode {
	const sheetRef = useRef<BottomSheet>(null);
	const setSheet = useSetAtom(sheetAtom);
	const { closeSheet } = useSheet();
	const theme = useTheme();
	const { width } = useWindowDimensions();
	const insets = useSafeAreaInsets();

	useEffect(() => {
		if (isClosing) {
			Keyboard.dismiss();
			sheetRef.current?.close();
			// The library ignores `close` until the sheet is laid out, so a timer unmounts it.
			const timer = setTimeout(() => setSheet(null), SHEET_ANIMATION.duration);
			return () => clearTimeout(timer);
		}
	}, [isClosing, setSheet]);

	useEffect(() => {
		const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
			if (isDismissible) {
				closeSheet();
			}
			return true;
		});
		return () => subscription.remove();
	}, [isDismissible, closeSheet]);

	return (
		<View accessibilityViewIsModal style={[styles.layer, isClosing && styles.closingLayer]}>
			<BottomSheet
				ref={sheetRef}
				accessible={false}
				accessibilityRole="none"
				accessibilityLabel={null}
				animationConfigs={SHEET_ANIMATION}
				enablePanDownToClose={isDismissible}
				topInset={insets.top + theme.space(1)}
				keyboardBlurBehavior="restore"
				backdropComponent={SheetBackdrop}
				backgroundComponent={SheetBackground}
				handleComponent={SheetHandle}
				style={{ marginHorizontal: Math.max(0, (width - theme.maxContentWidth) / 2) }}
				onClose={closeSheet}
			>
				{content}
			</BottomSheet>
		</View>
	);
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
	const { t } = useTranslation();
	const sheet = useAtomValue(sheetAtom);
	return (
		<BottomSheetBackdrop
			{...props}
			appearsOnIndex={0}
			disappearsOnIndex={-1}
			pressBehavior={sheet?.isDismissible ? "close" : "none"}
			accessibilityLabel={t("common.close")}
			accessibilityHint={null}
		/>
	);
}

function SheetBackground(_props: BottomSheetBackgroundProps): ReactNode {
	return (
		<View style={styles.background}>
			<BlurFill target={useAtomValue(focusedBlurTargetAtom)} />
		</View>
	);
}

export function SheetHandle(): ReactNode {
	return <View style={styles.handle} />;
}

const styles = StyleSheet.create((theme) => ({
	layer: { ...StyleSheet.absoluteFillObject },
	closingLayer: { pointerEvents: "none" },
	background: {
		...StyleSheet.absoluteFillObject,
		overflow: "hidden",
		borderTopLeftRadius: theme.radius.card,
		borderTopRightRadius: theme.radius.card,
	},
	handle: {
		alignSelf: "center",
		width: 32,
		height: 4,
		marginVertical: theme.space(1.5),
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.text,
	},
}));
