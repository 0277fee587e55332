export { default } from "@/components/Tonight/TonightScreen";
