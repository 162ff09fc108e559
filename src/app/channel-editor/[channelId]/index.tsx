export { ChannelEditorPage as default } from "~/pages/channel-editor/channel-editor-page";
