export { ChecklistsScreen as default } from "@/components/checklist/checklists-screen";
