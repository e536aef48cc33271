export const USUAL_NAMES = {
  person: "Sam Rivera",
  organizer: "Lakeside Events",
  agency: "Northside Agency",
  act: "Velvet Hour",
  event: "Harbor Gala",
  venue: "The Boathouse",
  city: "Austin",
  note: "Two sets and the first dance.",
  fee: 180_000,
};

/** Near each field's limit, with one word wider than a phone. */
export const LONG_NAMES = {
  person: "María de los Ángeles Featherstonehaugh-Wolfeschlegelstein de la Santísima",
  organizer: "Metropolitan Association of Lakeside Festivals, Conventions and Exhibitions",
  agency: "Northside International Artist Management and Touring Representation Ltd.",
  act: "Donaudampfschifffahrtsgesellschaftskapitänsorchester and the Velvet Hours",
  event:
    "The Twenty-Seventh Annual Charity Gala and Silent Auction for the Restoration of the Old Harbor Lighthouse",
  venue: "The Grand Ballroom and Terrace of the Historic Boathouse Hotel and Conference Center",
  city: "Rancho Santa Margarita",
  note: "Two sets and the first dance, then a third if the weather holds. The plan is at https://example.com/events/harborlighthouse/runningorderandstageplot.pdf",
  fee: 12_345_678,
};
