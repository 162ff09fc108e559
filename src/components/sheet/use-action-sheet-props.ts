import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { PressableProps } from "react-native";
import { useSheet } from "~/state/sheet";

type ActionSheetProps = Pick<
	PressableProps,
	"accessibilityActions" | "onAccessibilityAction" | "onLongPress"
>;

/** Returns the `Pressable` props that open `actionSheet` by long press or by accessibility action. */
export function useActionSheetProps(name: string, actionSheet: ReactNode): ActionSheetProps {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const openActionSheet = (): void => openSheet(actionSheet);
	return {
		accessibilityActions: [{ name: "longpress", label: t("common.moreOptions", { name }) }],
		onAccessibilityAction: openActionSheet,
		onLongPress: openActionSheet,
	};
}
