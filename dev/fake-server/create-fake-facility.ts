import { DEMO_PASSWORD } from "../demo/accounts";
import type { FacilityConfiguration } from "../demo/configuration-types";
import { createDemoConfiguration } from "../demo/create-demo-configuration";
import { createStableId } from "../demo/stable-values";
import type { FakeFacility } from "./fake-state";

const NO_RANGE = { min: null, max: null };

/** Does what the real server's import does: assigns ids and fills in the defaults. */
export function createFakeFacility(
  configuration: FacilityConfiguration = createDemoConfiguration("America/Los_Angeles"),
): FakeFacility {
  const facilityId = createStableId("facility", configuration.facility.name);
  const getId = (...parts: string[]) => createStableId(facilityId, ...parts);
  const getEnclosureId = (name: string) => getId("enclosure", name);
  const identifyDefinition = (...parts: string[]) => ({ id: getId(...parts), isArchived: false });

  return {
    facility: { id: facilityId, ...configuration.facility },
    users: configuration.users.map(({ username, displayName, roles = [], permissions }) => ({
      id: getId("user", username),
      facilityId,
      username,
      displayName,
      roles,
      permissions,
      password: DEMO_PASSWORD,
      isActive: true,
    })),
    enclosures: configuration.enclosures.map(({ name, type, habitat, assignedUsers }, index) => ({
      ...identifyDefinition("enclosure", name),
      name,
      type: type ?? "exhibit",
      habitat: habitat ?? null,
      sortOrder: index + 1,
      assignedUserIds: assignedUsers?.map((username) => getId("user", username)) ?? [],
      parameters: configuration.ranges
        .filter(({ enclosure }) => enclosure === name)
        .map(({ parameter, min = null, max = null, intervalDays = null }) => ({
          parameterId: getId("parameter", parameter),
          min,
          max,
          intervalDays,
        })),
    })),
    animals: configuration.animals.map(({ enclosure, ...animal }) => ({
      ...identifyDefinition("animal", animal.identifier),
      enclosureId: getEnclosureId(enclosure),
      commonName: null,
      isGroup: false,
      count: 1,
      ...animal,
    })),
    parameters: configuration.parameters.map((parameter) => ({
      ...identifyDefinition("parameter", parameter.name),
      ...NO_RANGE,
      measurementType: null,
      ...parameter,
    })),
    templates: configuration.checklists.map(({ name, enclosures, weekdays = null, items }) => ({
      ...identifyDefinition("template", name),
      name,
      enclosureIds: (enclosures === "all"
        ? configuration.enclosures.map((enclosure) => enclosure.name)
        : enclosures
      ).map(getEnclosureId),
      weekdays,
      items: items.map((item) => ({
        ...identifyDefinition("item", name, item.label),
        ...NO_RANGE,
        unit: null,
        choices: null,
        required: true,
        expectedValue: null,
        ...item,
      })),
    })),
    protocols: configuration.protocols.map(({ criteria, ...protocol }) => ({
      ...identifyDefinition("protocol", protocol.name),
      scoreDirection: "higherIsBetter",
      scoreLabels: null,
      intervalDays: null,
      ...protocol,
      criteria: criteria.map(({ label, weight = 1 }) => ({
        id: getId("criterion", protocol.name, label),
        label,
        weight,
      })),
    })),
  };
}
