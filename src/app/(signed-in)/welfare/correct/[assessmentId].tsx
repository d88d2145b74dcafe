export { AssessmentCorrectionScreen as default } from "@/components/welfare/correction-screen";
