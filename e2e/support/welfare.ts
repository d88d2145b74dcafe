import type { Locator, Page } from "@playwright/test";

import type { FacilityConfiguration } from "../../dev/demo/configuration-types";
import type { Device } from "./device";
import type { TestFacility } from "./test-facility";

type Subject = { animal: string } | { enclosure: string };

export const REVIEW_CRITERIA = ["Nutrition", "Environment", "Physical health", "Behavior"];
export const LARGE_PROTOCOL_NAME = "Full audit";

export function getScoringPath(
  facility: TestFacility,
  subject: Subject,
  protocolName = "Quarterly review",
): string {
  const subjectQuery =
    "animal" in subject
      ? `animalId=${facility.getAnimalId(subject.animal)}`
      : `enclosureId=${facility.getEnclosureId(subject.enclosure)}`;
  return `/welfare/score?protocolId=${facility.getProtocolId(protocolName)}&${subjectQuery}`;
}

/** The button for `score` in the radio group called `groupName`. */
export function getScoreButton(page: Page, groupName: string, score: number): Locator {
  return page
    .getByRole("radiogroup", { name: groupName, exact: true })
    .getByRole("radio", { name: new RegExp(`^${score}(,|$)`) });
}

export function getGridCell(page: Page, identifier: string, criterion: string): Locator {
  return page.getByRole("button", { name: `${identifier}, ${criterion},` });
}

export async function startGroupScoring({ page, t }: Device, animalCount: number): Promise<void> {
  await page
    .getByRole("button", { name: t("welfare.members.start", { count: animalCount }) })
    .click();
}

/** Opens the column's sheet and presses `score`. */
export async function chooseColumnScore(
  { page, t }: Device,
  criterion: string,
  score: number,
): Promise<void> {
  await page
    .getByRole("button", { name: t("welfare.applyToAll.label", { criterion }), exact: true })
    .click();
  await getScoreButton(page, t("welfare.applyToAll.action"), score).click();
}

export async function applyToAll(device: Device, criteria: string[], score: number): Promise<void> {
  for (const criterion of criteria) {
    await chooseColumnScore(device, criterion, score);
    await device.page.getByRole("dialog").waitFor({ state: "detached" });
  }
}

export async function scoreGridCell(
  page: Page,
  identifier: string,
  criterion: string,
  score: number,
): Promise<void> {
  await getGridCell(page, identifier, criterion).click();
  await getScoreButton(page, `${identifier} · ${criterion}`, score).click();
}

/** Brings Penguin Cove to 520 animals, and adds a protocol with 20 criteria. */
export function addLargeColony(configuration: FacilityConfiguration): void {
  for (let number = 21; number <= 520; number += 1) {
    const identifier = `PEN-${String(number).padStart(3, "0")}`;
    configuration.animals.push({
      enclosure: "Penguin Cove",
      identifier,
      commonName: "African penguin",
      taxon: "Spheniscus demersus",
    });
  }
  const criteria = Array.from({ length: 20 }, (_, index) => ({
    label: `Criterion ${index + 1}`,
    weight: 1,
  }));
  configuration.protocols.push({
    name: LARGE_PROTOCOL_NAME,
    scaleMin: 1,
    scaleMax: 5,
    scoreDirection: "higherIsBetter",
    criteria,
  });
}
