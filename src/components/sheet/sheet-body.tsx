import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "~/primitives/text";

interface SheetBodyProps {
	title: string;
	/** Replaces the visible title. */
	header?: ReactNode;
	children: ReactNode;
}

/** The root of a sheet's content. The sheet takes its height, and it scrolls when taller than the screen. */
export function SheetBody({ title, header, children }: SheetBodyProps): ReactNode {
	const insets = useSafeAreaInsets();
	return (
		<BottomSheetScrollView keyboardShouldPersistTaps="handled">
			<View role="dialog" aria-label={title} style={styles.body(insets.bottom)}>
				{header ?? (
					<Text role="heading" variant="section" numberOfLines={3} style={styles.title}>
						{title}
					</Text>
				)}
				{children}
			</View>
		</BottomSheetScrollView>
	);
}

/** Stacks text, fields and buttons inside the sheet's margins. */
export function SheetSection({ children }: PropsWithChildren): ReactNode {
	return <View style={styles.section}>{children}</View>;
}

const styles = StyleSheet.create((theme) => ({
	body: (bottomInset: number) => ({ paddingBottom: bottomInset + theme.space(1) }),
	title: { paddingHorizontal: theme.screenMargin, paddingBottom: theme.space(0.5) },
	section: {
		gap: theme.space(1),
		paddingHorizontal: theme.screenMargin,
		paddingVertical: theme.space(1),
	},
}));
