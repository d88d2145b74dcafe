import { isDeepStrictEqual } from "node:util";

import { groupBy } from "../collections.js";
import type { WelfareCriterion, WelfareProtocol } from "../models/welfare-protocol.js";
import { toNameKey } from "../name-key.js";
import { ConfigurationError } from "./configuration-error.js";
import { deriveId } from "./derive-id.js";
import type { MergeContext } from "./merge-context.js";
import { mergeDefinitions } from "./merge-definitions.js";
import { ZERO_WEIGHTS_MESSAGE } from "./row-rules.js";
import type { Configuration } from "./schema.js";
import type { Snapshot } from "./snapshot.js";

type ProtocolInput = NonNullable<Configuration["protocols"]>[number];

/** The values that determine an assessment's total. */
interface Scoring extends Pick<WelfareProtocol, "scaleMin" | "scaleMax" | "scoreDirection"> {
  criteria: Pick<WelfareCriterion, "label" | "weight">[];
}

const DEFAULT_WEIGHT = 1;

function findCriterion(criteria: WelfareCriterion[], label: string): WelfareCriterion | undefined {
  return criteria.find((criterion) => toNameKey(criterion.label) === toNameKey(label));
}

/** Equal for two protocols that differ only in the order or spelling of their criteria. */
function getMeaning({ scaleMin, scaleMax, scoreDirection, criteria }: Scoring): unknown[] {
  const weights = criteria.map(({ label, weight }) => `${toNameKey(label)}=${weight}`);
  return [scaleMin, scaleMax, scoreDirection, ...weights.sort()];
}

/** An omitted direction or weight keeps the active protocol's, since a default would change totals. */
function completeInput(input: ProtocolInput, stored: Snapshot): ProtocolInput & Scoring {
  const active = stored.protocols.find(
    ({ name, isArchived }) => !isArchived && toNameKey(name) === toNameKey(input.name),
  );
  const activeCriteria = stored.criteria.filter(({ protocolId }) => protocolId === active?.id);
  return {
    ...input,
    scoreDirection: input.scoreDirection ?? active?.scoreDirection ?? "higherIsBetter",
    criteria: input.criteria.map(({ label, weight }) => ({
      label,
      weight: weight ?? findCriterion(activeCriteria, label)?.weight ?? DEFAULT_WEIGHT,
    })),
  };
}

/** Runs after `completeInput`, because stored weights can contribute to the sum. */
function checkWeights(inputs: Scoring[]): void {
  const issues = inputs.flatMap(({ criteria }, index) =>
    criteria.every(({ weight }) => weight === 0)
      ? { path: ["protocols", index, "criteria"], message: ZERO_WEIGHTS_MESSAGE }
      : [],
  );
  if (issues.length > 0) throw new ConfigurationError(issues);
}

export function mergeProtocols(context: MergeContext): Pick<Snapshot, "protocols" | "criteria"> {
  const { facilityId, stored, configuration, shouldArchiveMissing } = context;
  const criteriaByProtocolId = groupBy(stored.criteria, (criterion) => criterion.protocolId);
  const inputs = configuration.protocols?.map((input) => completeInput(input, stored));
  checkWeights(inputs ?? []);

  const protocols = mergeDefinitions<WelfareProtocol>({
    table: "protocols",
    parentId: facilityId,
    storedRows: stored.protocols,
    inputs: inputs?.map((input) => {
      const { criteria, ...fields } = input;
      const meaning = getMeaning(input);
      return {
        name: input.name,
        fields,
        meaning,
        isCompatible(protocol) {
          const storedCriteria = criteriaByProtocolId.get(protocol.id) ?? [];
          return isDeepStrictEqual(getMeaning({ ...protocol, criteria: storedCriteria }), meaning);
        },
        getInheritedFields({ intervalDays, scoreLabels, scaleMin, scaleMax, scoreDirection }) {
          const isSameScale =
            scaleMin === input.scaleMin &&
            scaleMax === input.scaleMax &&
            scoreDirection === input.scoreDirection;
          return { intervalDays, scoreLabels: isSameScale ? scoreLabels : null };
        },
      };
    }),
    defaults: { facilityId, scoreLabels: null, intervalDays: null, sortOrder: 0 },
    getName: (protocol) => protocol.name,
    shouldArchiveMissing,
  });

  protocols.listedRows.forEach(({ id: protocolId }, protocolIndex) => {
    const storedCriteria = criteriaByProtocolId.get(protocolId) ?? [];
    const criteria: Scoring["criteria"] = inputs?.[protocolIndex]?.criteria ?? [];
    criteriaByProtocolId.set(
      protocolId,
      criteria.map(({ label, weight }, index) => ({
        id: findCriterion(storedCriteria, label)?.id ?? deriveId(protocolId, [toNameKey(label)]),
        facilityId,
        protocolId,
        label,
        weight,
        sortOrder: index + 1,
      })),
    );
  });
  return { protocols: protocols.rows, criteria: [...criteriaByProtocolId.values()].flat() };
}
