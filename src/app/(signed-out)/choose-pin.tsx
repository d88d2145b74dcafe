export { ChoosePinScreen as default } from "@/components/auth/choose-pin-screen";
