export { AssessmentScreen as default } from "@/components/welfare/assessment-screen";
