export { default } from "@/components/Events/ShowerScreen";
