export { default } from "@/components/Onboarding/OnboardingScreen";
