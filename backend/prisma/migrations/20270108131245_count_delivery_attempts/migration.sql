-- AlterTable
ALTER TABLE "ConversationParticipant" ADD COLUMN     "mailAttemptCount" INTEGER NOT NULL DEFAULT 0;

-- AlterTable
ALTER TABLE "Notification" ADD COLUMN     "deliveryAttemptCount" INTEGER NOT NULL DEFAULT 0;
