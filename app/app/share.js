export { default } from "@/components/Share/ShareScreen";
