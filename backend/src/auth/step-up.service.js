import { Dependencies, Injectable } from '@nestjs/common';
import { subMinutes } from 'date-fns/subMinutes';
import { PrismaService } from '../database/prisma.service.js';
import { ForbiddenError } from '../http/api-errors.js';
import { Clock } from '../integrations/clock.js';
import { CodesService } from './codes.service.js';

const STEP_UP_TTL_MINUTES = 10;

/**
 * Step-up authentication: a sensitive change needs a code that this session confirmed recently.
 * Phone numbers get recycled, so the code goes by e-mail where there is an address, and signing in
 * does not count.
 */
@Injectable()
@Dependencies(PrismaService, Clock, CodesService)
export class StepUpService {
  constructor(prisma, clock, codes) {
    this.prisma = prisma;
    this.clock = clock;
    this.codes = codes;
  }

  async sendCode(user, ipAddress) {
    const scope = await this.#buildCodeScope(user);
    const delivery = await this.codes.sendCode(scope, ipAddress);
    return { email: scope.email, phone: scope.phone, ...delivery };
  }

  async confirmCode(user, code) {
    await this.codes.consumeCode(await this.#buildCodeScope(user), code);
    await this.prisma.session.updateMany({
      where: { id: user.sessionId },
      data: { steppedUpAt: this.clock.now() },
    });
  }

  /** Throws a 403 `step_up_required`, which the app's `useStepUp` answers with a code prompt. */
  async assertSteppedUp(user) {
    const cutoff = subMinutes(this.clock.now(), STEP_UP_TTL_MINUTES);
    const session = await this.prisma.session.findFirst({
      where: { id: user.sessionId, steppedUpAt: { gt: cutoff } },
    });
    if (!session) {
      throw new ForbiddenError('step_up_required', 'Confirm it’s you with a new code first.');
    }
  }

  async #buildCodeScope({ id }) {
    const { email, phone } = await this.prisma.user.findUniqueOrThrow({ where: { id } });
    return { purpose: 'step_up', userId: id, ...(email ? { email } : { phone }) };
  }
}
