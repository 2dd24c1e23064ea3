/// The filter columns of each listing that search may return. Only the SQL function
/// refresh_searchable_listings writes it, from triggers on Listing and User.
/// It holds the public point and never the exact one.
/// Each index holds every column, so that a search reads no table page. The migrations make the
/// trailing ones INCLUDE columns, which Prisma cannot express and does not tell apart, and add three
/// expression indexes: a btree on (sizeClass, floor(y), x) for boxes, a btree on (price band, sizeClass,
/// spaceType, x) for cheapest-first scans, and a GiST index on point(x, y) for nearest-first scans.
model SearchableListing {
  listingId         String     @id @db.Uuid
  /// Mercator coordinates, in which nearness is the same in every direction.
  x                 Float
  y                 Float
  monthlyPriceCents Int
  spaceType         SpaceType
  accessType        AccessType
  /// Bit n stands for the nth value of SpaceFeature.
  featureMask       Int        @db.SmallInt
  /// Bit n stands for the nth value of ItemCategory.
  itemMask          Int        @db.SmallInt
  areaSqFt          Float
  /// floor(areaSqFt / 50), at most 12. Two indexes seek on it, so that a scan skips what is too small
  /// and starts with the spaces that an item is likeliest to fit.
  sizeClass         Int        @db.SmallInt
  widthFt           Float
  lengthFt          Float
  heightFt          Float?
  entranceWidthFt   Float?
  entranceHeightFt  Float?
  climateControlled Boolean

  listing Listing @relation(fields: [listingId], references: [id], onDelete: Cascade)

  @@index([spaceType, accessType, climateControlled, featureMask, x, y, monthlyPriceCents, areaSqFt, listingId, itemMask, sizeClass, widthFt, lengthFt, heightFt, entranceWidthFt, entranceHeightFt], map: "SearchableListing_attributes_idx")
}

/// What a list or a map shows of a listing. Only the SQL function refresh_listing_cards writes it,
/// from triggers on Listing.
model ListingCard {
  listingId String @id @db.Uuid
  /// One serialized value is read faster than 15 columns, and an array is half the size of an object.
  fields    Json   @db.Json

  listing Listing @relation(fields: [listingId], references: [id], onDelete: Cascade)

  // A search looks up 50 cards, and a hash lookup reads one page where the primary key reads three.
  @@index([listingId], type: Hash)
}

model SavedSpace {
  id        String   @id @default(uuid(7)) @db.Uuid
  userId    String   @db.Uuid
  listingId String   @db.Uuid
  createdAt DateTime @db.Timestamptz(3)

  user    User    @relation(fields: [userId], references: [id])
  listing Listing @relation(fields: [listingId], references: [id], onDelete: Cascade)

  @@unique([listingId, userId])
  @@index([userId, createdAt, id])
}
