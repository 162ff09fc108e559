import BottomSheet, {
	BottomSheetBackdrop,
	type BottomSheetBackdropProps,
	type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { useAtomValue, useSetAtom, useStore } from "jotai";
import { type PropsWithChildren, type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { BlurFill } from "~/primitives/blur-fill";
import { focusedBlurTargetAtom } from "~/state/blur-target";
import { removeSheetAtom, type SheetState, sheetAtom, useSheet } from "~/state/sheet";
import { useTheme } from "~/theme/use-theme";

export const SHEET_ANIMATION = { duration: 250 };

/** Renders the sheet that `useSheet` opened above `children`, the screens. */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
	const sheet = useAtomValue(sheetAtom);
	const isSheetOpen = sheet !== null && !sheet.isClosing;
	return (
		<>
			<View
				// Android ignores the sheet's `accessibilityViewIsModal`.
				importantForAccessibility={isSheetOpen ? "no-hide-descendants" : "auto"}
				// A change of the prop above would otherwise move the screens to another native parent.
				collapsable={false}
				style={styles.screens}
			>
				{children}
			</View>
			{sheet && <OpenSheet key={sheet.id} {...sheet} />}
		</>
	);
}

function OpenSheet({ id, content, isDismissible, isClosing }: SheetState): ReactNode {
	const sheetRef = useRef<BottomSheet>(null);
	const removeSheet = useSetAtom(removeSheetAtom);
	const store = useStore();
	const { closeSheet } = useSheet();
	const theme = useTheme();
	const { width } = useWindowDimensions();
	const insets = useSafeAreaInsets();

	useEffect(() => {
		if (isClosing) {
			Keyboard.dismiss();
			sheetRef.current?.close();
			// The library ignores `close` until the sheet is laid out, so a timer unmounts it.
			const timer = setTimeout(() => removeSheet(id), SHEET_ANIMATION.duration);
			return () => clearTimeout(timer);
		}
	}, [id, isClosing, removeSheet]);

	useEffect(() => {
		const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
			if (isDismissible) {
				closeSheet();
			}
			return true;
		});
		return () => subscription.remove();
	}, [isDismissible, closeSheet]);

	function handleClose(): void {
		// The event comes from the UI thread, so the next sheet can be open by now.
		if (store.get(sheetAtom)?.id === id) {
			closeSheet();
		}
	}

	return (
		<View
			accessibilityViewIsModal
			onAccessibilityEscape={isDismissible ? closeSheet : undefined}
			style={[styles.layer, isClosing && styles.closingLayer]}
		>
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
				handleComponent={isDismissible ? SheetHandle : HandleSpacer}
				style={{ marginHorizontal: Math.max(0, (width - theme.maxContentWidth) / 2) }}
				onClose={handleClose}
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

function HandleSpacer(): ReactNode {
	return <View style={styles.handleSpacer} />;
}

const styles = StyleSheet.create((theme) => ({
	screens: { flex: 1 },
	layer: { ...StyleSheet.absoluteFillObject },
	closingLayer: { pointerEvents: "none" },
	background: {
		...StyleSheet.absoluteFillObject,
		overflow: "hidden",
		// In the dark theme, only this border separates the sheet from the dimmed screen.
		margin: -1,
		borderWidth: 1,
		borderColor: theme.colors.divider,
		borderTopLeftRadius: theme.radius.card,
		borderTopRightRadius: theme.radius.card,
	},
	handleSpacer: { height: theme.space(3) },
	handle: {
		alignSelf: "center",
		width: 32,
		height: 4,
		marginVertical: theme.space(1.5),
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.text,
	},
}));
