export { default } from "@/components/Glossary/GlossaryScreen";
