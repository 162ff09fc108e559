import type { ComponentType } from "react";

export interface CastButtonProps {
	label: string;
	color: string;
	size: number;
}

/** The system's list of wireless displays. iOS opens it only from its own button. */
export type CastPicker = { Button: ComponentType<CastButtonProps> } | { open(): Promise<void> };
