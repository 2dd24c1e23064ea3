-- CreateTable
CREATE TABLE "PublicPoint" (
    "id" SERIAL NOT NULL,
    "hostId" UUID NOT NULL,
    "originLat" DOUBLE PRECISION NOT NULL,
    "originLng" DOUBLE PRECISION NOT NULL,
    "lat" DOUBLE PRECISION NOT NULL,
    "lng" DOUBLE PRECISION NOT NULL,

    CONSTRAINT "PublicPoint_pkey" PRIMARY KEY ("id")
);

-- CreateIndex
CREATE INDEX "PublicPoint_hostId_idx" ON "PublicPoint"("hostId");

-- AddForeignKey
ALTER TABLE "PublicPoint" ADD CONSTRAINT "PublicPoint_hostId_fkey" FOREIGN KEY ("hostId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;
