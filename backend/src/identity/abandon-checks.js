/** Closes the checks that match the Prisma filter `where` and leaves their images to the sweep. */
export function abandonChecks(transaction, where, now) {
  return transaction.identityCheck.updateMany({
    where,
    data: { status: 'abandoned', documentHash: null, encryptedFields: null, deleteImagesAt: now },
  });
}
