-- DropIndex
DROP INDEX "SearchableListing_location_idx";

-- AlterTable
ALTER TABLE "SearchableListing" DROP COLUMN "location";

-- An expression index, because Prisma cannot describe a GiST index with INCLUDE columns and would drop it.
CREATE INDEX "SearchableListing_point_idx" ON "SearchableListing" USING GIST (point(x, y))
  INCLUDE ("listingId", "x", "y", "monthlyPriceCents", "spaceType", "accessType", "featureMask", "itemMask", "areaSqFt", "sizeClass", "widthFt", "lengthFt", "heightFt", "entranceWidthFt", "entranceHeightFt", "climateControlled");

-- The one definition of which listings search returns.
CREATE OR REPLACE FUNCTION refresh_searchable_listings(listing_ids uuid[]) RETURNS void LANGUAGE sql AS $$
  DELETE FROM "SearchableListing" WHERE "listingId" = ANY(listing_ids);

  INSERT INTO "SearchableListing" (
    "listingId", x, y, "monthlyPriceCents", "spaceType", "accessType",
    "climateControlled", "featureMask", "itemMask", "areaSqFt", "sizeClass",
    "widthFt", "lengthFt", "heightFt", "entranceWidthFt", "entranceHeightFt"
  )
  SELECT l.id, l."approxLng", degrees(asinh(tand(l."approxLat"))), l."monthlyPriceCents",
         l."spaceType", l."accessType", l."climateControlled",
         to_bit_mask(l.features), to_bit_mask(l."allowedItems"),
         l."areaSqFt", least(floor(l."areaSqFt" / 50), 12),
         l."widthFt", l."lengthFt", l."heightFt", l."entranceWidthFt", l."entranceHeightFt"
  FROM "Listing" l
  JOIN "User" host ON host.id = l."hostId"
  WHERE l.id = ANY(listing_ids)
    AND l.status = 'active' AND l."takenSpotCount" < l."spotCount" AND host.status = 'active';
$$;
