// A receipt number is the last group of the payment's version 7 UUID, which is random.
const RECEIPT_NUMBER_PATTERN = /^[\da-f]{12}$/i;

export function getReceiptNumber(payment) {
  return payment.id.split('-').at(-1).toUpperCase();
}

/** Resolves to the `{ bookingId }` of each payment whose receipt number is `text`. */
export async function findPaymentsByReceiptNumber(prisma, text) {
  if (!RECEIPT_NUMBER_PATTERN.test(text)) return [];
  return prisma.$queryRaw`
    SELECT "bookingId" FROM "Payment" WHERE right(id::text, 12) = ${text.toLowerCase()}`;
}
