import { Bind, Controller, Dependencies, HttpCode, Post, UseGuards } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { Public } from '../auth/access.decorators.js';
import { PrismaService } from '../database/prisma.service.js';
import { ValidBody } from '../http/parameters.js';
import { CHARGEBACK_JOB } from '../integrations/gateway-events.js';
import { enqueueJob } from '../jobs/enqueue-job.js';
import { GatewayEventDto } from './dto/gateway-event.dto.js';
import { EventSignatureGuard } from './event-signature.guard.js';
import { SYNC_SETUP_JOB } from './setup-results.service.js';

@Controller('gateway/events')
@Dependencies(PrismaService)
export class GatewayEventsController {
  constructor(prisma) {
    this.prisma = prisma;
  }

  /** Only queues the event. Its job tolerates duplicates and is retried until it succeeds. */
  @Post()
  @Public()
  @UseGuards(EventSignatureGuard)
  @HttpCode(204)
  @ApiOperation({ summary: 'Receive a signed event from the payment gateway' })
  @Bind(ValidBody(GatewayEventDto))
  async receiveEvent({ type, objectId, idempotencyKey, amountCents }) {
    if (type === 'setup.completed') {
      await enqueueJob(this.prisma, SYNC_SETUP_JOB, { setupRef: objectId });
    } else {
      const payload = { chargeRef: objectId, idempotencyKey, amountCents };
      await enqueueJob(this.prisma, CHARGEBACK_JOB, payload);
    }
  }
}
