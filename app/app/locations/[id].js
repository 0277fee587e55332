export { default } from "@/components/Locations/EditLocationScreen";
