enum ReportTargetType {
  user
  listing
  message
}

enum ReportStatus {
  open
  closed
}

model Report {
  id         String           @id @default(uuid(7)) @db.Uuid
  reporterId String           @db.Uuid
  targetType ReportTargetType
  targetId   String           @db.Uuid
  reason     String
  status     ReportStatus     @default(open)
  createdAt  DateTime         @db.Timestamptz(3)

  reporter User @relation(fields: [reporterId], references: [id])

  @@index([reporterId])
  @@index([targetId])
  @@index([status, createdAt, id])
}
