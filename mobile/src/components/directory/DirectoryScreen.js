import { keepPreviousData } from "@tanstack/react-query";
import Heart from "lucide-react-native/icons/heart";
import SearchX from "lucide-react-native/icons/search-x";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDebounced } from "../../hooks/useDebounced";
import { useDirectoryFilters } from "../../hooks/useDirectoryFilters";
import { useFavourites } from "../../hooks/useFavourites";
import { usePaged } from "../../hooks/usePaged";
import { openScreen } from "../../lib/navigation";
import { directoryApi } from "../../services/directoryApi";
import { EmptyNotice, ListSkeleton, PagedList, Screen, SearchBox } from "../ui";
import ActListingCard from "./ActListingCard";
import DirectoryFilterChips from "./DirectoryFilterChips";

const EMPTY_ICONS = { everyone: Users, favourites: Heart, filtered: SearchX };

function emptyCaseOf(search) {
  const inUse = Object.keys(search).filter((name) => search[name] !== undefined);
  if (inUse.length === 0) return "everyone";
  return inUse.join() === "favourites" ? "favourites" : "filtered";
}

export default function DirectoryScreen() {
  const { t } = useTranslation("directory");
  const [name, setName] = useState("");
  const q = useDebounced(name.trim()) || undefined;
  const { filters, change, clear } = useDirectoryFilters();
  const { place, ...search } = { ...filters, q };
  useFavourites();
  const acts = usePaged(
    ["directory", search],
    (cursor) => directoryApi.search({ ...search, cursor }),
    {
      placeholderData: keepPreviousData,
      meta: { saved: !q },
    },
  );

  const emptyCase = emptyCaseOf(search);
  const showEveryone = () => {
    setName("");
    clear();
  };
  return (
    <Screen title={t("common:places.talent")} subtitle={t("subtitle")} scroll={false}>
      <PagedList
        query={acts}
        skeleton={<ListSkeleton avatar />}
        header={
          <>
            <SearchBox label={t("search")} value={name} onChangeText={setName} />
            <DirectoryFilterChips filters={filters} onChange={change} />
          </>
        }
        empty={
          <EmptyNotice
            icon={EMPTY_ICONS[emptyCase]}
            title={t(`none.${emptyCase}.title`)}
            message={t(`none.${emptyCase}.hint`)}
            action={{
              label: t(`none.${emptyCase}.action`),
              onPress: emptyCase === "everyone" ? () => openScreen("/gig/new") : showEveryone,
            }}
          />
        }
        renderItem={(act) => <ActListingCard act={act} />}
      />
    </Screen>
  );
}
