-- CreateEnum
CREATE TYPE "PlacePrecision" AS ENUM ('street', 'neighborhood', 'zip', 'town');

-- CreateTable
CREATE TABLE "Place" (
    "label" TEXT NOT NULL,
    "searchKey" TEXT COLLATE "C" NOT NULL,
    "isAlias" BOOLEAN NOT NULL,
    "precision" "PlacePrecision" NOT NULL,
    "locality" TEXT NOT NULL,
    "regionKeys" TEXT NOT NULL,
    "population" INTEGER NOT NULL,
    "lat" DOUBLE PRECISION NOT NULL,
    "lng" DOUBLE PRECISION NOT NULL,

    CONSTRAINT "Place_pkey" PRIMARY KEY ("label","searchKey")
);

-- CreateTable
CREATE TABLE "Address" (
    "streetLabel" TEXT NOT NULL,
    "houseNumber" TEXT NOT NULL,
    "zipCode" TEXT NOT NULL,
    "lat" DOUBLE PRECISION NOT NULL,
    "lng" DOUBLE PRECISION NOT NULL,

    CONSTRAINT "Address_pkey" PRIMARY KEY ("streetLabel","houseNumber","zipCode")
);

-- CreateIndex
CREATE INDEX "Place_area_searchKey_idx" ON "Place"("searchKey") WHERE ("precision" <> 'street');

-- CreateIndex
CREATE INDEX "Place_street_searchKey_idx" ON "Place"("searchKey") WHERE ("precision" = 'street');

-- Finds the ZIP code nearest to a point.
CREATE INDEX "Place_zip_point_idx" ON "Place" USING spgist (point("lng", "lat")) WHERE "precision" = 'zip';
