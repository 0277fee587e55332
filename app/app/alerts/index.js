export { default } from "@/components/Alerts/AlertsScreen";
