export { default } from "@/components/Events/EventsScreen";
