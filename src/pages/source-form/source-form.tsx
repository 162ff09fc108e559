import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { StyleSheet } from "react-native-unistyles";
import { Screen } from "~/components/screen/screen";
import { useScreenScrollProps } from "~/components/screen/screen-scroll";
import { Button } from "~/primitives/button";
import { Text } from "~/primitives/text";

/** Leaves room below the focused field for the next field or the submit button. */
const KEYBOARD_OFFSET = 120;

interface SourceFormLayoutProps {
	form: { isBusy: boolean; submitForm(): void };
	title: string;
	submitLabel: string;
	/** A button below the submit button. */
	secondaryAction?: ReactNode;
	/** Defaults to the note on where the sign-in is kept. */
	footnote?: string;
	/** The fields. */
	children: ReactNode;
}

/** The screen that every source form shares. */
export function SourceForm({
	form,
	title,
	submitLabel,
	secondaryAction,
	footnote,
	children,
}: SourceFormLayoutProps): ReactNode {
	const { t } = useTranslation();
	return (
		<Screen title={title}>
			<FormScrollView>
				{children}
				<View style={styles.actions}>
					<Button
						label={form.isBusy ? t("sourceForm.connecting") : submitLabel}
						isBusy={form.isBusy}
						onPress={form.submitForm}
					/>
					{secondaryAction}
				</View>
				<Text variant="caption" color="secondaryText" style={styles.footnote}>
					{footnote ?? t("sourceForm.keychainNote")}
				</Text>
			</FormScrollView>
		</Screen>
	);
}

function FormScrollView({ children }: { children: ReactNode }): ReactNode {
	return (
		<KeyboardAwareScrollView {...useScreenScrollProps()} bottomOffset={KEYBOARD_OFFSET}>
			<View style={styles.form}>{children}</View>
		</KeyboardAwareScrollView>
	);
}

const styles = StyleSheet.create((theme) => ({
	form: {
		width: "100%",
		maxWidth: theme.maxContentWidth,
		alignSelf: "center",
		gap: theme.space(2),
		paddingHorizontal: theme.screenMargin,
		paddingTop: theme.space(0.5),
	},
	actions: { gap: theme.space(1.25), marginTop: theme.space(1.5) },
	footnote: { textAlign: "center" },
}));
