export { default } from "@/components/Solar/Cme/CmeScreen";
