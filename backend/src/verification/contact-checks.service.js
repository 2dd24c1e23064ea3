import { Dependencies, Injectable } from '@nestjs/common';
import { BansService } from '../auth/bans.service.js';
import { CodesService } from '../auth/codes.service.js';
import { assertNotSuspended } from '../auth/member-requirements.js';
import { StepUpService } from '../auth/step-up.service.js';
import { PrismaService } from '../database/prisma.service.js';
import { ValidationError } from '../http/api-errors.js';
import { CONTACT_CHANNELS } from './contact-channels.js';
import { ContactUpdatesService } from './contact-updates.service.js';

/** Proves by code that a member holds a new contact. `channel` is 'phone' or 'email'. */
@Injectable()
@Dependencies(PrismaService, CodesService, StepUpService, BansService, ContactUpdatesService)
export class ContactChecksService {
  constructor(prisma, codes, stepUp, bans, contactUpdates) {
    this.prisma = prisma;
    this.codes = codes;
    this.stepUp = stepUp;
    this.bans = bans;
    this.contactUpdates = contactUpdates;
  }

  // Never looks for another holder of `destination`, so the response reveals no account.
  async sendCode(user, channel, destination, ipAddress) {
    const { label, pendingField } = CONTACT_CHANNELS[channel];
    const account = await this.prisma.user.findUniqueOrThrow({ where: { id: user.id } });
    if (account[channel] === destination) {
      throw new ValidationError({ [channel]: `That’s already your ${label}.` });
    }
    assertChannelChangeable(user, channel);
    const isFirstPhoneCheck = channel === 'phone' && account.phone === null;
    if (!isFirstPhoneCheck) await this.stepUp.assertSteppedUp(user);

    const scope = buildCodeScope(user, channel, destination);
    const delivery = await this.codes.sendCode(scope, ipAddress);
    await this.prisma.session.updateMany({
      where: { id: user.sessionId },
      data: { [pendingField]: destination },
    });
    return { [channel]: destination, ...delivery };
  }

  /** Returns the member's updated profile. */
  async confirmCode(user, channel, code) {
    assertChannelChangeable(user, channel);
    const session = await this.prisma.session.findUnique({ where: { id: user.sessionId } });
    const destination = session?.[CONTACT_CHANNELS[channel].pendingField];
    if (!destination) throw new ValidationError({ code: 'Ask for a new code.' }, 'code_expired');

    await this.codes.consumeCode(buildCodeScope(user, channel, destination), code);
    if (channel === 'phone') await this.bans.assertPhoneAllowed(destination);
    return this.contactUpdates.saveContact(user.id, channel, destination);
  }
}

// A suspended member could otherwise free their number and join again with it.
function assertChannelChangeable(user, channel) {
  if (channel === 'phone') assertNotSuspended(user);
}

function buildCodeScope(user, channel, destination) {
  return { purpose: 'verify_contact', userId: user.id, [channel]: destination };
}
