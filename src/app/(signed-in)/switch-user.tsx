export { SwitchUserScreen as default } from "@/components/auth/switch-user-screen";
