import { usePaged } from "../../hooks/usePaged";
import { offerApi } from "../../services/offerApi";
import { EmptyNotice, PagedList } from "../ui";
import OfferCard from "./OfferCard";

/** `empty` holds the props of the notice for when no offer meets `filters`. */
export default function OfferList({ filters, empty }) {
  const offers = usePaged(["offers", filters], (cursor) => offerApi.list({ ...filters, cursor }));
  return (
    <PagedList
      query={offers}
      empty={<EmptyNotice {...empty} />}
      renderItem={(offer) => <OfferCard offer={offer} />}
    />
  );
}
