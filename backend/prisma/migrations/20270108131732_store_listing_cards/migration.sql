-- DropIndex
DROP INDEX "SearchableListing_position_idx";

-- CreateTable
CREATE TABLE "ListingCard" (
    "listingId" UUID NOT NULL,
    "fields" JSON NOT NULL,

    CONSTRAINT "ListingCard_pkey" PRIMARY KEY ("listingId")
);

-- AddForeignKey
ALTER TABLE "ListingCard" ADD CONSTRAINT "ListingCard_listingId_fkey" FOREIGN KEY ("listingId") REFERENCES "Listing"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- Without floor(y), a scan of a small box reads every listing in its range of longitude.
CREATE INDEX "SearchableListing_position_idx" ON "SearchableListing"("sizeClass" DESC, (floor("y")::int), "x", "y", "monthlyPriceCents", "areaSqFt")
  INCLUDE ("listingId", "spaceType", "accessType", "featureMask", "itemMask", "widthFt", "lengthFt", "heightFt", "entranceWidthFt", "entranceHeightFt", "climateControlled");

CREATE FUNCTION refresh_listing_cards(listing_ids uuid[]) RETURNS void LANGUAGE sql AS $$
  INSERT INTO "ListingCard" ("listingId", fields)
  SELECT id, json_build_array(
    title, "spaceType", "widthFt", "lengthFt", "areaSqFt", "monthlyPriceCents",
    "approxLat", "approxLng", locality, "accessType", "climateControlled",
    rating, "reviewCount", "coverPhotoId", "coverBlurhash"
  )
  FROM "Listing"
  WHERE id = ANY(listing_ids)
  ON CONFLICT ("listingId") DO UPDATE SET fields = excluded.fields;
$$;

CREATE OR REPLACE FUNCTION refresh_changed_listings() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  listing_ids uuid[] := ARRAY(SELECT id FROM changed_listings);
BEGIN
  PERFORM refresh_listing_cards(listing_ids);
  PERFORM refresh_searchable_listings(listing_ids);
  RETURN NULL;
END
$$;

SELECT refresh_listing_cards(ARRAY(SELECT id FROM "Listing"));

-- The planner has no statistics on floor(y) until the table is analyzed.
ANALYZE "SearchableListing";
