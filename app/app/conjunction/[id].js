export { default } from "@/components/Events/ConjunctionScreen";
