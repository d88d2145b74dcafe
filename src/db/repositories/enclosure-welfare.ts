import type { Connection } from "@/db/database";
import { getPreviousTotals, listLatestAssessments } from "@/db/repositories/assessments";
import type { WelfareProtocol } from "@/domain/reference";
import { compareWorstFirst } from "@/domain/welfare/scale";
import { calculateTotal } from "@/domain/welfare/total";

export interface EnclosureWelfare {
  protocol: WelfareProtocol;
  /** The newest assessment. */
  entryId: string;
  occurredAt: number;
  animalCount: number;
  meanTotal: number;
  worstTotal: number;
}

/** Summarizes each animal's latest total, on the protocol that was used last. */
export async function findLatestEnclosureWelfare(
  connection: Connection,
  animalIds: string[],
  protocols: WelfareProtocol[],
): Promise<EnclosureWelfare | null> {
  const assessments = await listLatestAssessments(connection, {
    animalIds,
    protocolIds: protocols.map(({ id }) => id),
  });
  const [newest] = assessments.sort((first, second) => second.occurredAt - first.occurredAt);
  const protocol = protocols.find(({ id }) => id === newest?.protocolId);
  if (!newest || !protocol) return null;

  const totalsByAnimalId = await getPreviousTotals(connection, protocol, { animalIds });
  const [worst] = [...totalsByAnimalId.values()].sort((first, second) =>
    compareWorstFirst(protocol, first.total, second.total),
  );
  const equalWeights = [...totalsByAnimalId.keys()].map((id) => ({ id, weight: 1 }));
  const meanTotal = calculateTotal(equalWeights, (id) => totalsByAnimalId.get(id)?.total);
  if (!worst || meanTotal === null) return null;
  return {
    protocol,
    entryId: newest.entryId,
    occurredAt: newest.occurredAt,
    animalCount: totalsByAnimalId.size,
    meanTotal,
    worstTotal: worst.total,
  };
}
