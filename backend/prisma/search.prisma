/// The filter columns of each listing that search may return. Only the triggers in the
/// create_search_tables migration write it. It holds the public point and never the exact one.
/// In that migration each index also INCLUDEs the other columns, so that a search reads no table page.
model SearchableListing {
  listingId         String               @id @db.Uuid
  /// Mercator coordinates, in which nearness is the same in every direction.
  x                 Float
  y                 Float
  /// (x, y) again, for the nearest-first index.
  location          Unsupported("point")
  monthlyPriceCents Int
  spaceType         SpaceType
  accessType        AccessType
  /// Bit n stands for the nth value of SpaceFeature.
  featureMask       Int                  @db.SmallInt
  /// Bit n stands for the nth value of ItemCategory.
  itemMask          Int                  @db.SmallInt
  areaSqFt          Float
  /// floor(areaSqFt / 50), at most 12. It leads two indexes, so that a scan skips what is too small
  /// and starts with the spaces that an item is likeliest to fit.
  sizeClass         Int                  @db.SmallInt
  widthFt           Float
  lengthFt          Float
  heightFt          Float?
  entranceWidthFt   Float?
  entranceHeightFt  Float?
  climateControlled Boolean

  listing Listing @relation(fields: [listingId], references: [id], onDelete: Cascade)

  @@index([location], type: Gist)
  @@index([sizeClass(sort: Desc), x, y, monthlyPriceCents, areaSqFt], map: "SearchableListing_position_idx")
  @@index([sizeClass(sort: Desc), spaceType, monthlyPriceCents, listingId, x, y, areaSqFt], map: "SearchableListing_price_idx")
  @@index([spaceType, accessType, climateControlled, featureMask, x, y, monthlyPriceCents, areaSqFt], map: "SearchableListing_attributes_idx")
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
