import { getIsoWeekday } from "@/domain/facility-time";

import type { Schemas } from "../../api-types";
import { findByName } from "../facility-definitions";
import { getStableRandom } from "../stable-values";
import type { HistoryContext, HistoryDay } from "./history-context";
import { getTypicalValue } from "./readings";

type Enclosure = Schemas["Enclosure"];
type Template = Schemas["ChecklistTemplate"];

const AFTERNOON_TEMPLATES = ["Closing round", "Weekly maintenance"];

/** The number of morning items answered today, by enclosure. The default is 0. */
const ANSWER_COUNT_TODAY: Record<string, number> = {
  "Coral Reef": 4,
  "Open Ocean": 7,
  "Amazon River": 3,
  "Moon Jellies": 3,
  "Kelp Forest": 5,
  "Penguin Cove": 6,
  "Quarantine 1": 2,
  "Sea Lion Point": 2,
  "Turtle Creek": 6,
  "Amphibian Room": 4,
};

function getAnswer(
  context: HistoryContext,
  day: HistoryDay,
  enclosure: Enclosure,
  item: Schemas["ChecklistItem"],
): Schemas["ChecklistValue"] {
  const random = getStableRandom(enclosure.name, item.label, day.date);
  switch (item.label) {
    case "Leaks found":
      return enclosure.name === "Turtle Creek" && day.daysAgo === 0;
    case "Appetite":
      return random < 0.8 || day.daysAgo === 0 ? "Normal" : "Keen";
    case "Head count":
      return context.animals.filter(({ enclosureId }) => enclosureId === enclosure.id).length;
    case "Filter pressure":
      return 11 + Math.floor(random * 4);
    case "Freezer temperature":
      return -22 + Math.floor(random * 3);
    case "Temperature": {
      const { id } = findByName(context.parameters, "Temperature");
      const range = enclosure.parameters.find(({ parameterId }) => parameterId === id);
      return range ? Number(getTypicalValue(range, enclosure.name, day).toFixed(1)) : null;
    }
    default:
      return item.expectedValue;
  }
}

function createTemplateAnswers(
  context: HistoryContext,
  day: HistoryDay,
  template: Template,
  enclosure: Enclosure,
): Schemas["ChecklistEntry"][] {
  const isAfternoon = AFTERNOON_TEMPLATES.includes(template.name);
  const answerCountToday = isAfternoon ? 0 : (ANSWER_COUNT_TODAY[enclosure.name] ?? 0);
  const items = template.items.filter(({ required, isArchived }) => required && !isArchived);
  const minute = 4 * (context.enclosures.indexOf(enclosure) % 12);

  return items.slice(0, day.daysAgo === 0 ? answerCountToday : undefined).map((item, index) => {
    // The relief keeper opens the building and answers the first item of every round.
    const isOpeningAnswer = index === 0 && !isAfternoon;
    return {
      kind: "checklist",
      id: context.createId("checklist", item.id, enclosure.name, day.date),
      userId: isOpeningAnswer
        ? context.getUserId("relief")
        : context.getUserIdOnDuty(enclosure, day),
      recordedAt: day.getInstant(isAfternoon ? 17 : 8, minute + (isOpeningAnswer ? -18 : 5)),
      templateId: template.id,
      enclosureId: enclosure.id,
      date: day.date,
      itemId: item.id,
      value: getAnswer(context, day, enclosure, item),
      baseVersion: 0,
      supersedesId: null,
    };
  });
}

export function createDailyAnswers(
  context: HistoryContext,
  day: HistoryDay,
): Schemas["ChecklistEntry"][] {
  return context.templates
    .filter(({ weekdays }) => weekdays?.includes(getIsoWeekday(day.date)) ?? true)
    .flatMap((template) =>
      context.enclosures
        .filter(({ id }) => template.enclosureIds.includes(id))
        .flatMap((enclosure) => createTemplateAnswers(context, day, template, enclosure)),
    );
}
