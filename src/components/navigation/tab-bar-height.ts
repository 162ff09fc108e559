import { createContext } from "react";

/** Excludes the bottom safe-area inset. */
export const TAB_BAR_HEIGHT = 56;

/** `TAB_BAR_HEIGHT` inside the tabs, and 0 on a screen that covers them. */
export const TabBarHeightContext = createContext(0);
