export { default } from "@/components/Aurora/AuroraScreen";
