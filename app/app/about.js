export { default } from "@/components/Settings/AboutScreen";
