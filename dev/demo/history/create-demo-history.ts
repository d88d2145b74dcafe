import type { Schemas } from "../../api-types";
import type { FacilityDefinitions } from "../facility-definitions";
import { createAssessmentHistory } from "./assessments";
import { createDailyAnswers } from "./checklist-answers";
import { createHistoryContext, HISTORY_DAY_COUNT } from "./history-context";
import { createAlertFollowUp, createHandoverNotes } from "./notes";
import { createCorrectedReading, createDailyReadings } from "./readings";

/**
 * The demo facility's entries up to `now`, oldest first. Ids are stable, so a server that is given
 * the result of a later call stores only the entries that it lacks.
 */
export function createDemoHistory(definitions: FacilityDefinitions, now: Date): Schemas["Entry"][] {
  const context = createHistoryContext(definitions, now);
  const days = Array.from({ length: HISTORY_DAY_COUNT }, (_, daysAgo) => context.getDay(daysAgo));
  return [
    ...days.flatMap((day) => createDailyAnswers(context, day)),
    ...days.flatMap((day) => createDailyReadings(context, day)),
    ...createCorrectedReading(context),
    ...createAssessmentHistory(context),
    ...createHandoverNotes(context),
    createAlertFollowUp(context),
  ].sort((first, second) => Date.parse(first.recordedAt) - Date.parse(second.recordedAt));
}
