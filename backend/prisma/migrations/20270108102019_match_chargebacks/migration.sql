-- CreateTable
CREATE TABLE "UnmatchedChargeback" (
    "chargeRef" TEXT NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "UnmatchedChargeback_pkey" PRIMARY KEY ("chargeRef")
);

-- CreateIndex
CREATE UNIQUE INDEX "Payment_providerRef_key" ON "Payment"("providerRef");
