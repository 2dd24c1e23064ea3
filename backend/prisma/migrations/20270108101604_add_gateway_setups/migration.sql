-- CreateEnum
CREATE TYPE "GatewaySetupKind" AS ENUM ('card', 'payout_account');

-- AlterTable
ALTER TABLE "PayoutAccount" ADD COLUMN     "bankName" TEXT,
ADD COLUMN     "last4" TEXT;

-- AlterTable
ALTER TABLE "Review" ADD COLUMN     "publishDueAt" TIMESTAMPTZ(3);

-- CreateTable
CREATE TABLE "GatewaySetup" (
    "id" UUID NOT NULL,
    "userId" UUID NOT NULL,
    "kind" "GatewaySetupKind" NOT NULL,
    "providerRef" TEXT NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "GatewaySetup_pkey" PRIMARY KEY ("id")
);

-- CreateIndex
CREATE UNIQUE INDEX "GatewaySetup_providerRef_key" ON "GatewaySetup"("providerRef");

-- CreateIndex
CREATE INDEX "GatewaySetup_userId_idx" ON "GatewaySetup"("userId");

-- CreateIndex
CREATE INDEX "GatewaySetup_createdAt_idx" ON "GatewaySetup"("createdAt");

-- CreateIndex
CREATE INDEX "Review_publishDueAt_idx" ON "Review"("publishDueAt");

-- AddForeignKey
ALTER TABLE "GatewaySetup" ADD CONSTRAINT "GatewaySetup_userId_fkey" FOREIGN KEY ("userId") REFERENCES "User"("id") ON DELETE RESTRICT ON UPDATE CASCADE;
