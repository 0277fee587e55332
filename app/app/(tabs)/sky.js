export { default } from "@/components/Sky/SkyScreen";
