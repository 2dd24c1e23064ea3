enum PlacePrecision {
  street
  neighborhood
  zip
  town
}

/// One row for each name of a place, so that a search reads one index range and joins nothing.
model Place {
  label      String
  /// The normalized name. Its collation is "C", so that a prefix is a range.
  searchKey  String
  isAlias    Boolean
  precision  PlacePrecision
  /// The town that the place is, or lies in: "Chicago, IL".
  locality   String
  /// What may follow the name in a query, each led by "|": "|chicago il|chicago illinois|il|illinois".
  regionKeys String
  population Int
  lat        Float
  lng        Float

  @@id([label, searchKey])
  @@index([searchKey], map: "Place_area_searchKey_idx", where: raw("\"precision\" <> 'street'"))
  @@index([searchKey], map: "Place_street_searchKey_idx", where: raw("\"precision\" = 'street'"))
}

/// A building imported from OpenAddresses. Its units share the row.
model Address {
  /// The label of its street's Place.
  streetLabel String
  houseNumber String
  zipCode     String
  lat         Float
  lng         Float

  @@id([streetLabel, houseNumber, zipCode])
}
