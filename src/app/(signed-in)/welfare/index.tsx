export { WelfareScreen as default } from "@/components/welfare/welfare-screen";
