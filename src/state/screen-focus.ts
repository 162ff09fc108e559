import { createContext } from "react";

/**
 * False inside a screen that another one covers. It changes one render after the navigation.
 * Sheets are outside every screen, so they read true.
 */
export const ScreenFocusContext = createContext(true);
