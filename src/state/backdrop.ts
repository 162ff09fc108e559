import { atom } from "jotai";

/** The artwork that a screen last showed as its backdrop. Screens without artwork reuse it. */
export const lastBackdropUriAtom = atom<string | null>(null);
