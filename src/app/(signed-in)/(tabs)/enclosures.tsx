export { EnclosuresScreen as default } from "@/components/enclosures/enclosures-screen";
