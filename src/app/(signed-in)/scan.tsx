export { ScanScreen as default } from "@/components/tags/scan-screen";
