export { SubjectScreen as default } from "@/components/welfare/subject-screen";
