export { default } from "@/components/Shell/RootLayout";

// A deep link opens on top of the tabs, so that Back leads somewhere
export const unstable_settings = { anchor: "(tabs)" };
