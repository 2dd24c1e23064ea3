-- Each band ends about 25% above the one before it.
CREATE FUNCTION to_price_band(price_cents integer) RETURNS integer LANGUAGE sql IMMUTABLE AS $$
  SELECT width_bucket(price_cents, ARRAY[
    1600, 2000, 2500, 3200, 4000, 5000, 6300, 8000, 10000, 12500, 16000, 20000, 25000,
    32000, 40000, 50000, 63000, 80000, 100000, 125000, 160000, 200000, 250000, 320000, 400000
  ])
$$;

-- With x after a band rather than after the exact price, a scan reads only the longitudes of the box.
DROP INDEX "SearchableListing_price_idx";
CREATE INDEX "SearchableListing_price_idx" ON "SearchableListing"(to_price_band("monthlyPriceCents"), "sizeClass" DESC, "spaceType", "x", "y", "monthlyPriceCents", "areaSqFt")
  INCLUDE ("listingId", "accessType", "featureMask", "itemMask", "widthFt", "lengthFt", "heightFt", "entranceWidthFt", "entranceHeightFt", "climateControlled");

-- CreateIndex
CREATE INDEX "ListingCard_listingId_idx" ON "ListingCard" USING HASH ("listingId");

-- The planner has no statistics on the price bands until the table is analyzed.
ANALYZE "SearchableListing";
