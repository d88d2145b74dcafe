import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ExhibitScopeControl } from "@/components/exhibits/exhibit-scope-control";
import { IconBadge } from "@/components/ui/icon-badge";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { RowList } from "@/components/ui/row-list";
import { SearchField } from "@/components/ui/search-field";
import { SectionLabel } from "@/components/ui/section-label";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { StackScreen } from "@/components/ui/stack-screen";
import { EmptyMessage } from "@/components/ui/status-message";
import { SubjectRow, type SubjectTarget } from "@/components/welfare/subject-row";
import { WelfareGuard } from "@/components/welfare/welfare-guard";
import { WelfareNotFoundScreen } from "@/components/welfare/welfare-status-screen";
import { groupBy } from "@/domain/group-by";
import type { WelfareProtocol } from "@/domain/reference";
import { useReference } from "@/hooks/session/use-reference";
import type { ExhibitScope } from "@/hooks/use-exhibit-scope";
import { useAnimalScope } from "@/hooks/welfare/use-animal-scope";
import { useSubjectSearch, type SubjectKind } from "@/hooks/welfare/use-subject-search";

type SubjectParams = { protocolId: string; enclosureId?: string; scope?: ExhibitScope };

const SUBJECT_KINDS: SubjectKind[] = ["animal", "enclosure", "taxon"];
/** Inside one enclosure, a row above the animals stands for all of them. */
const SUBJECT_KINDS_IN_ENCLOSURE: SubjectKind[] = ["animal", "taxon"];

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

  function openForm(target: SubjectTarget): void {
    const enclosureFilter =
      target.taxon && scope.enclosure ? { enclosureId: scope.enclosure.id } : {};
    router.push({
      pathname: "/welfare/score",
      params: { protocolId: protocol.id, ...enclosureFilter, ...target },
    });
  }

  const kinds = scope.enclosure ? SUBJECT_KINDS_IN_ENCLOSURE : SUBJECT_KINDS;
  const wholeEnclosureRow = scope.enclosure && scope.animals.length > 1 && !isSearching && (
    <RowGroup>
      <ListRow
        hasChevron
        title={t("welfare.subjects.wholeEnclosure", { count: scope.animals.length })}
        subtitle={t("welfare.subjects.wholeEnclosureHint")}
        leading={<IconBadge feature="welfare" icon="table" size={44} />}
        onPress={() => openForm({ enclosureId: params.enclosureId })}
      />
    </RowGroup>
  );

  return (
    <StackScreen
      title={protocol.name}
      subtitle={scope.enclosure?.name ?? t("welfare.subjects.subtitle")}
      isScrollable={false}
    >
      <SegmentedControl
        label={t("welfare.subjects.subtitle")}
        options={kinds.map((value) => ({ value, label: t(`welfare.subjects.${value}`) }))}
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
        header={wholeEnclosureRow}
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
    <WelfareGuard>
      {protocol ? <SubjectPicker protocol={protocol} params={params} /> : <WelfareNotFoundScreen />}
    </WelfareGuard>
  );
}
