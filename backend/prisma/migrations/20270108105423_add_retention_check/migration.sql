-- AlterTable
ALTER TABLE "User" ADD COLUMN     "retentionCheckAt" TIMESTAMPTZ(3);

-- CreateIndex
CREATE INDEX "User_retentionCheckAt_id_idx" ON "User"("retentionCheckAt", "id") WHERE ("retentionCheckAt" IS NOT NULL);
