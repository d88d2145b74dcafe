import { randomUUID } from "node:crypto";

import { groupBy } from "../collections.js";
import type { WelfareCriterion, WelfareProtocol } from "../models/welfare-protocol.js";
import { toNameKey } from "../name-key.js";
import type { MergeContext } from "./merge-context.js";
import { mergeDefinitions } from "./merge-definitions.js";
import type { Snapshot } from "./snapshot.js";

function findCriterion(criteria: WelfareCriterion[], label: string): WelfareCriterion | undefined {
  return criteria.find((criterion) => toNameKey(criterion.label) === toNameKey(label));
}

export function mergeProtocols(context: MergeContext): Pick<Snapshot, "protocols" | "criteria"> {
  const { facilityId, stored, configuration, shouldArchiveMissing } = context;
  const criteriaByProtocolId = groupBy(stored.criteria, (criterion) => criterion.protocolId);
  const directionByKey = new Map(
    stored.protocols
      .filter((protocol) => !protocol.isArchived)
      .map((protocol) => [toNameKey(protocol.name), protocol.scoreDirection]),
  );

  const protocols = mergeDefinitions<WelfareProtocol>({
    storedRows: stored.protocols,
    inputs: configuration.protocols?.map(({ criteria, ...fields }) => {
      // A successor keeps an omitted direction; the default would invert its scores.
      const scoreDirection =
        fields.scoreDirection ?? directionByKey.get(toNameKey(fields.name)) ?? "higherIsBetter";
      return {
        name: fields.name,
        fields: { ...fields, scoreDirection },
        isCompatible(protocol) {
          const storedCriteria = criteriaByProtocolId.get(protocol.id) ?? [];
          return (
            protocol.scaleMin === fields.scaleMin &&
            protocol.scaleMax === fields.scaleMax &&
            protocol.scoreDirection === scoreDirection &&
            storedCriteria.length === criteria.length &&
            criteria.every(
              ({ label, weight }) => findCriterion(storedCriteria, label)?.weight === weight,
            )
          );
        },
      };
    }),
    defaults: { facilityId, scoreLabels: null, intervalDays: null, sortOrder: 0 },
    getName: (protocol) => protocol.name,
    shouldArchiveMissing,
  });

  protocols.listedRows.forEach(({ id: protocolId }, protocolIndex) => {
    const storedCriteria = criteriaByProtocolId.get(protocolId) ?? [];
    const inputs = configuration.protocols?.[protocolIndex]?.criteria ?? [];
    criteriaByProtocolId.set(
      protocolId,
      inputs.map((input, index) => ({
        id: findCriterion(storedCriteria, input.label)?.id ?? randomUUID(),
        facilityId,
        protocolId,
        ...input,
        sortOrder: index + 1,
      })),
    );
  });
  return { protocols: protocols.rows, criteria: [...criteriaByProtocolId.values()].flat() };
}
