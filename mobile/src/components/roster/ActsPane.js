import { keepPreviousData } from "@tanstack/react-query";
import SearchX from "lucide-react-native/icons/search-x";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDebounced } from "../../hooks/useDebounced";
import { usePaged } from "../../hooks/usePaged";
import { openScreen } from "../../lib/navigation";
import { rosterApi } from "../../services/rosterApi";
import { Button, EmptyNotice, ListSkeleton, PagedList, Screen, SearchBox } from "../ui";
import ActCard from "./ActCard";
import AddTalentSheet from "./AddTalentSheet";
import InvitationCard from "./InvitationCard";
import InvitationSheet from "./InvitationSheet";

export default function ActsPane(frame) {
  const { t } = useTranslation("roster");
  const [search, setSearch] = useState("");
  const [isAdding, setAdding] = useState(false);
  const [invitation, setInvitation] = useState(null);
  const q = useDebounced(search.trim());
  const roster = usePaged(["roster", "list", q], (cursor) => rosterApi.list({ q, cursor }), {
    placeholderData: keepPreviousData,
    meta: { saved: !q },
  });
  const hasNobody = !q && !roster.isPlaceholderData && roster.firstPage?.items.length === 0;

  function showNew(link) {
    setAdding(false);
    if (link.inviteCode) setInvitation(link);
    else openScreen(`/roster/${link.talentId}`);
  }

  return (
    <Screen
      {...frame}
      scroll={false}
      footer={
        <>
          <Button
            grow
            variant="outline"
            label={t("import")}
            onPress={() => openScreen("/roster/import")}
          />
          <Button grow label={t("add.title")} onPress={() => setAdding(true)} />
        </>
      }
    >
      <PagedList
        query={roster}
        skeleton={<ListSkeleton avatar />}
        header={
          hasNobody ? null : (
            <SearchBox label={t("search")} value={search} onChangeText={setSearch} />
          )
        }
        getItemType={({ status }) => status}
        renderItem={(link) =>
          link.talent ? (
            <ActCard link={link} onPress={() => openScreen(`/roster/${link.talentId}`)} />
          ) : (
            <InvitationCard link={link} onPress={() => setInvitation(link)} />
          )
        }
        empty={
          q ? (
            <EmptyNotice
              icon={SearchX}
              tone="over"
              title={t("noMatch")}
              message={t("searchHint")}
            />
          ) : (
            <EmptyNotice icon={Users} title={t("empty.title")} message={t("empty.message")} />
          )
        }
      />
      {isAdding ? <AddTalentSheet onAdded={showNew} onClose={() => setAdding(false)} /> : null}
      {invitation ? (
        <InvitationSheet link={invitation} onClose={() => setInvitation(null)} />
      ) : null}
    </Screen>
  );
}
