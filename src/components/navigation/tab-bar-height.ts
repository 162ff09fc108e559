import { createContext } from "react";

/** Excludes the bottom safe-area inset. */
export const TAB_BAR_HEIGHT = 56;

/** The height of the tab bar and its banner inside the tabs, and 0 on a screen that covers them. */
export const TabBarHeightContext = createContext(0);
