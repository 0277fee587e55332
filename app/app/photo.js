export { default } from "@/components/Photo/PhotoScreen";
