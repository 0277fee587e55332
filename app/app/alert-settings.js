export { default } from "@/components/AlertSettings/AlertSettingsScreen";
