export { default } from "@/components/Solar/SolarScreen";
