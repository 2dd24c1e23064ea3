-- The planner estimates a substring's frequency from the column's histogram. With the default 100
-- values, one chance match makes a rare name look like 1% of the table, and it skips the trigram index.
ALTER TABLE "User" ALTER "displayName" SET STATISTICS 1000, ALTER email SET STATISTICS 1000;
ALTER TABLE "Listing" ALTER title SET STATISTICS 1000, ALTER address SET STATISTICS 1000;
ALTER TABLE "AuditEntry" ALTER reason SET STATISTICS 1000;
