export { default } from "@/components/Locations/LocationsScreen";
