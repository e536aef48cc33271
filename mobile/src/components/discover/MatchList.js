import Bookmark from "lucide-react-native/icons/bookmark";
import Compass from "lucide-react-native/icons/compass";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { openScreen } from "../../lib/navigation";
import {
  Column,
  EmptyNotice,
  IconButton,
  ListSkeleton,
  PagedList,
  Row,
  SearchBox,
  TextButton,
} from "../ui";
import ChooseActSheet from "./ChooseActSheet";
import FilterChips from "./FilterChips";
import MatchCard from "./MatchCard";
import PreferencesSheet from "./PreferencesSheet";
import WideningBanner from "./WideningBanner";

export default function MatchList({ searcher, matches: { gigs, filters, params } }) {
  const { t } = useTranslation("discover");
  // `{ act }` while preferences are open; for a whole roster the act is still to be chosen.
  const [editing, setEditing] = useState(null);
  const editPreferences = () => setEditing({ act: searcher.act });
  const stopEditing = () => setEditing(null);

  const header = (
    <>
      <Row>
        <Column grow>
          <SearchBox
            label={t("search")}
            value={filters.words}
            onChangeText={(words) => filters.change({ words })}
          />
        </Column>
        <IconButton
          variant="outline"
          icon={Bookmark}
          label={t("marks.title")}
          onPress={() => openScreen("/saved")}
        />
        <IconButton
          variant="outline"
          icon={SlidersHorizontal}
          label={t("preferences.title")}
          onPress={editPreferences}
        />
      </Row>
      <FilterChips filters={filters} searcher={searcher} />
    </>
  );

  return (
    <>
      <PagedList
        query={gigs}
        header={header}
        skeleton={<ListSkeleton avatar />}
        renderItem={(gig) => <MatchCard gig={gig} searcher={searcher} />}
        empty={
          <EmptyNotice
            icon={Compass}
            title={t("empty")}
            message={filters.isActive && t("emptyFiltered")}
          >
            <TextButton label={t("preferences.edit")} onPress={editPreferences} />
          </EmptyNotice>
        }
        footer={
          searcher.act && (
            <WideningBanner
              act={searcher.act}
              params={params}
              filters={filters}
              isListEmpty={gigs.items.length === 0}
            />
          )
        }
      />
      {editing?.act ? <PreferencesSheet act={editing.act} onClose={stopEditing} /> : null}
      {editing && !editing.act ? (
        <ChooseActSheet
          acts={searcher.acts}
          onChoose={(act) => setEditing({ act })}
          onClose={stopEditing}
        />
      ) : null}
    </>
  );
}
