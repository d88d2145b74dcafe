import type { ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { ListRow } from "@/components/ui/list-row";
import { AnimalThumbnail } from "@/components/welfare/animal-thumbnail";
import { ResultDetails } from "@/components/welfare/result-details";
import { TotalBlock } from "@/components/welfare/total-block";
import { TotalChange } from "@/components/welfare/total-change";
import type { WelfareProtocol } from "@/domain/reference";
import type { AnimalResult } from "@/domain/welfare/results";
import { useReference } from "@/hooks/session/use-reference";
import { useIsTablet } from "@/hooks/use-is-tablet";
import { useWelfareText } from "@/hooks/welfare/use-welfare-text";

interface ResultRowProps {
  protocol: WelfareProtocol;
  result: AnimalResult;
  previousTotal: number | undefined;
  /** In a group's list, where the row must sum up scores that are not listed below it. */
  hasDetails: boolean;
  onPress: () => void;
}

export function ResultRow({
  protocol,
  result,
  previousTotal,
  hasDetails,
  onPress,
}: ResultRowProps): ReactElement {
  const { describeScores, describeSpecies, formatTotal, getIdentifier } = useWelfareText();
  const isTablet = useIsTablet();
  const animal = useReference().animalsById.get(result.animalId);
  return (
    <ListRow
      hasChevron={!hasDetails}
      title={getIdentifier(result.animalId)}
      subtitle={animal && describeSpecies(animal)}
      leading={<AnimalThumbnail animalId={result.animalId} size={38} />}
      trailing={
        <TotalBlock>
          <AppText variant="valueLarge">{formatTotal(result.total)}</AppText>
          {previousTotal !== undefined && (
            <TotalChange protocol={protocol} total={result.total} previousTotal={previousTotal} />
          )}
        </TotalBlock>
      }
      onPress={onPress}
    >
      {hasDetails && isTablet && (
        <AppText variant="caption">{describeScores(protocol, result.scores)}</AppText>
      )}
      {hasDetails && <ResultDetails protocol={protocol} result={result} />}
    </ListRow>
  );
}
