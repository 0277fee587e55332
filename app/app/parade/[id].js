export { default } from "@/components/Events/ParadeScreen";
