import { Dependencies, Injectable } from '@nestjs/common';
import { PrismaPg } from '@prisma/adapter-pg';
import { Prisma, PrismaClient } from '../../generated/prisma/index.js';
import { DatabasePool } from './database-pool.js';

export { Prisma };

@Injectable()
@Dependencies(DatabasePool)
export class PrismaService extends PrismaClient {
  constructor(pool) {
    super({
      adapter: new PrismaPg(pool),
      errorFormat: 'minimal',
      transactionOptions: { maxWait: 10_000, timeout: 30_000 },
    });
  }
}

export function isUniqueViolation(error) {
  return error instanceof Prisma.PrismaClientKnownRequestError && error.code === 'P2002';
}
