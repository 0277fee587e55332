export { default } from "@/components/Shell/NotFoundScreen";
