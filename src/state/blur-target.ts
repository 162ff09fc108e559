import type { BlurViewProps } from "expo-blur";
import { atom } from "jotai";

export type BlurTarget = NonNullable<BlurViewProps["blurTarget"]>;

/** The content of the focused screen, which the tab bar and the sheets blur. */
export const focusedBlurTargetAtom = atom<BlurTarget>({ current: null });
