export { default } from "@/components/Shell/TabsLayout";
