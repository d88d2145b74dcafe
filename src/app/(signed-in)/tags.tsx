export { PrintTagsScreen as default } from "@/components/tags/print-tags-screen";
