import type { IconComponent, IconVariant } from "~/primitives/icon";

/** The props that render one action as an `ActionRow`, an `IconButton` or a `CaptionedButton`. */
export interface MediaAction {
	icon: IconComponent;
	iconVariant?: IconVariant;
	/** States what a press does. */
	label: string;
	onPress(): void;
}
