-- Prisma's schema cannot express INCLUDE, so the previous migration rebuilt these without it.
DROP INDEX "SearchableListing_attributes_idx";
DROP INDEX "SearchableListing_location_idx";
DROP INDEX "SearchableListing_position_idx";
DROP INDEX "SearchableListing_price_idx";

CREATE INDEX "SearchableListing_location_idx" ON "SearchableListing" USING GIST ("location")
  INCLUDE ("listingId", "monthlyPriceCents", "spaceType", "accessType", "featureMask", "itemMask", "areaSqFt", "sizeClass", "widthFt", "lengthFt", "heightFt", "entranceWidthFt", "entranceHeightFt", "climateControlled");

CREATE INDEX "SearchableListing_position_idx" ON "SearchableListing"("sizeClass" DESC, "x", "y", "monthlyPriceCents", "areaSqFt")
  INCLUDE ("listingId", "spaceType", "accessType", "featureMask", "itemMask", "widthFt", "lengthFt", "heightFt", "entranceWidthFt", "entranceHeightFt", "climateControlled");

CREATE INDEX "SearchableListing_price_idx" ON "SearchableListing"("sizeClass" DESC, "spaceType", "monthlyPriceCents", "listingId", "x", "y", "areaSqFt")
  INCLUDE ("accessType", "featureMask", "itemMask", "widthFt", "lengthFt", "heightFt", "entranceWidthFt", "entranceHeightFt", "climateControlled");

CREATE INDEX "SearchableListing_attributes_idx" ON "SearchableListing"("spaceType", "accessType", "climateControlled", "featureMask", "x", "y", "monthlyPriceCents", "areaSqFt")
  INCLUDE ("listingId", "itemMask", "sizeClass", "widthFt", "lengthFt", "heightFt", "entranceWidthFt", "entranceHeightFt");
