enum ReportTargetType {
  user
  listing
  message
}

enum ReportStatus {
  open
  closed
}

enum ReportOutcome {
  no_violation
  member_warned
  listing_taken_down
  member_suspended
}

model Report {
  id          String           @id @default(uuid(7)) @db.Uuid
  reporterId  String           @db.Uuid
  targetType  ReportTargetType
  targetId    String           @db.Uuid
  /// The reported member, the listing's host or the message's sender.
  subjectId   String           @db.Uuid
  reason      String
  details     String           @default("")
  status      ReportStatus     @default(open)
  outcome     ReportOutcome?
  closeReason String?
  closedAt    DateTime?        @db.Timestamptz(3)
  createdAt   DateTime         @db.Timestamptz(3)

  reporter User @relation("ReportReporter", fields: [reporterId], references: [id])
  subject  User @relation("ReportSubject", fields: [subjectId], references: [id])

  @@unique([targetId, reporterId], map: "Report_one_open_per_reporter", where: raw("(\"closedAt\" IS NULL)"))
  @@index([reporterId])
  @@index([subjectId, createdAt, id])
  @@index([status, createdAt, id])
  @@index([closedAt, id])
  @@index([createdAt, id])
}
