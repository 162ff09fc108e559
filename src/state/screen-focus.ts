import { createContext } from "react";

/**
 * False inside a screen that another one covers. It changes one render after the router's
 * `useIsFocused`. Sheets are outside every screen, so they read true.
 */
export const ScreenFocusContext = createContext(true);
