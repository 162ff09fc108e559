export { EntryPickerPage as default } from "~/pages/channel-editor/entry-picker-page";
