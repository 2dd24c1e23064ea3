-- DropTable
DROP TABLE "UnmatchedChargeback";
