export { ChangePinScreen as default } from "@/components/auth/change-pin-screen";
