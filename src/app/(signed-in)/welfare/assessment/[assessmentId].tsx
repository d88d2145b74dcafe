export { AssessmentReviewScreen as default } from "@/components/welfare/assessment-review-screen";
