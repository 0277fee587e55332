export { default } from "@/components/Alerts/BulletinScreen";
