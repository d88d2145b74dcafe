export { WaterScreen as default } from "@/components/water/water-screen";
