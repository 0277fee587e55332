export { default } from "@/components/Eclipses/EclipseScreen";
