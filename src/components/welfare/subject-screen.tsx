import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ExhibitScopeControl } from "@/components/exhibits/exhibit-scope-control";
import { ListRow } from "@/components/ui/list-row";
import { RowList } from "@/components/ui/row-list";
import { SearchField } from "@/components/ui/search-field";
import { SectionLabel } from "@/components/ui/section-label";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { StackScreen } from "@/components/ui/stack-screen";
import { EmptyMessage, NotFoundMessage } from "@/components/ui/status-message";
import { AnimalThumbnail } from "@/components/welfare/animal-thumbnail";
import { WelfareGate, WelfareStatusScreen } from "@/components/welfare/welfare-gate";
import { groupBy } from "@/domain/group-by";
import type { WelfareProtocol } from "@/domain/reference";
import { getSpeciesName, type AssessmentTarget } from "@/domain/welfare/subjects";
import { useReference } from "@/hooks/session/use-reference";
import type { ExhibitScope } from "@/hooks/use-exhibit-scope";
import { useAnimalScope } from "@/hooks/welfare/use-animal-scope";
import {
  useSubjectSearch,
  type Subject,
  type SubjectKind,
} from "@/hooks/welfare/use-subject-search";
import { useWelfareText } from "@/hooks/welfare/use-welfare-text";

type SubjectParams = { protocolId: string; enclosureId?: string; scope?: ExhibitScope };

const SUBJECT_KINDS: SubjectKind[] = ["animal", "enclosure", "taxon"];

interface SubjectRowProps {
  kind: SubjectKind;
  subject: Subject;
  onSelect: (target: Omit<AssessmentTarget, "protocolId">) => void;
}

function SubjectRow({
  kind,
  subject: { animal, memberCount },
  onSelect,
}: SubjectRowProps): ReactElement {
  const { t } = useTranslation();
  const { enclosuresById } = useReference();
  const { describeSpecies } = useWelfareText();
  const size = t("welfare.animalCount", { count: memberCount });
  const { title, subtitle, target } = {
    animal: {
      title: animal.identifier,
      subtitle: describeSpecies(animal),
      target: { animalId: animal.id },
    },
    enclosure: {
      title: enclosuresById.get(animal.enclosureId)?.name ?? "",
      subtitle: size,
      target: { enclosureId: animal.enclosureId },
    },
    taxon: {
      title: getSpeciesName(animal),
      subtitle: animal.commonName ? `${animal.taxon} · ${size}` : size,
      target: { taxon: animal.taxon },
    },
  }[kind];
  return (
    <ListRow
      hasChevron
      title={title}
      subtitle={subtitle}
      leading={<AnimalThumbnail animalId={animal.id} />}
      onPress={() => onSelect(target)}
    />
  );
}

function SubjectPicker({
  protocol,
  params,
}: {
  protocol: WelfareProtocol;
  params: SubjectParams;
}): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const scope = useAnimalScope(params.enclosureId, params.scope);
  const { kind, setKind, query, setQuery, subjects } = useSubjectSearch(scope);
  const isSearching = query.trim() !== "";

  const { enclosuresById } = useReference();
  const sections =
    kind === "animal"
      ? [...groupBy(subjects, ({ animal }) => animal.enclosureId)].map(([enclosureId, items]) => ({
          key: enclosureId,
          header: (
            <SectionLabel
              title={enclosuresById.get(enclosureId)?.name ?? ""}
              count={items.length}
            />
          ),
          items,
        }))
      : [{ key: kind, items: subjects }];

  const openForm: SubjectRowProps["onSelect"] = (target) => {
    const enclosureFilter =
      target.taxon && scope.enclosure ? { enclosureId: scope.enclosure.id } : {};
    router.push({
      pathname: "/welfare/score",
      params: { protocolId: protocol.id, ...enclosureFilter, ...target },
    });
  };

  return (
    <StackScreen
      title={protocol.name}
      subtitle={scope.enclosure?.name ?? t("welfare.subjects.subtitle")}
      isScrollable={false}
    >
      <SegmentedControl
        label={t("welfare.subjects.subtitle")}
        options={SUBJECT_KINDS.map((value) => ({ value, label: t(`welfare.subjects.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <SearchField
        label={t("welfare.subjects.search")}
        placeholder={t("welfare.subjects.searchPlaceholder")}
        value={query}
        onChangeText={setQuery}
      />
      {!isSearching && !scope.enclosure && <ExhibitScopeControl state={scope.exhibitScope} />}
      <RowList
        key={kind}
        sections={sections}
        getItemKey={({ key }) => key}
        renderItem={(subject) => <SubjectRow kind={kind} subject={subject} onSelect={openForm} />}
        emptyMessage={
          isSearching ? (
            <EmptyMessage
              habitat="ocean"
              icon="magnify"
              title={t("welfare.subjects.noMatch")}
              message={t("welfare.subjects.noMatchMessage")}
            />
          ) : (
            <EmptyMessage
              icon="paw"
              title={t("welfare.members.empty")}
              message={scope.enclosure ? undefined : t("welfare.subjects.emptyMessage")}
            />
          )
        }
      />
    </StackScreen>
  );
}

export function SubjectScreen(): ReactElement {
  const params = useLocalSearchParams<SubjectParams>();
  const protocol = useReference().protocolsById.get(params.protocolId);
  return (
    <WelfareGate>
      {protocol ? (
        <SubjectPicker protocol={protocol} params={params} />
      ) : (
        <WelfareStatusScreen>
          <NotFoundMessage />
        </WelfareStatusScreen>
      )}
    </WelfareGate>
  );
}
