export { AnimalScreen as default } from "@/components/welfare/animal-screen";
