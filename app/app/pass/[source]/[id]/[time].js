export { default } from "@/components/Sky/PassScreen";
