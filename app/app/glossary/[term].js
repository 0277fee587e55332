export { default } from "@/components/Glossary/GlossaryEntryScreen";
