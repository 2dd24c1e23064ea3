import { Dependencies, Injectable } from '@nestjs/common';
import { PrismaService } from '../database/prisma.service.js';
import { ValidationError } from '../http/api-errors.js';
import { Clock } from '../integrations/clock.js';
import { UserMapper } from '../users/user.mapper.js';
import { BansService } from './bans.service.js';
import { CodesService } from './codes.service.js';
import { SessionsService } from './sessions.service.js';

@Injectable()
@Dependencies(PrismaService, Clock, CodesService, BansService, SessionsService, UserMapper)
export class SignInService {
  constructor(prisma, clock, codes, bans, sessions, userMapper) {
    this.prisma = prisma;
    this.clock = clock;
    this.codes = codes;
    this.bans = bans;
    this.sessions = sessions;
    this.userMapper = userMapper;
  }

  // Never reads the User table, so neither the response nor its timing reveals an account.
  sendSignInCode(input, ipAddress) {
    return this.codes.sendCode({ purpose: 'sign_in', ...selectContact(input) }, ipAddress);
  }

  async signIn({ code, deviceName, ...input }) {
    const contact = selectContact(input);
    await this.codes.consumeCode({ purpose: 'sign_in', ...contact }, code);
    if (contact.phone) await this.bans.assertPhoneAllowed(contact.phone);

    const user = await this.#findOrCreateUser(contact);
    const token = await this.sessions.createSession(user, deviceName);
    return { token, user: this.userMapper.toOwnProfile(user) };
  }

  async #findOrCreateUser(contact) {
    await this.prisma.user.createMany({
      data: { ...contact, phoneVerified: Boolean(contact.phone), createdAt: this.clock.now() },
      skipDuplicates: true,
    });
    return this.prisma.user.findUniqueOrThrow({ where: contact });
  }
}

function selectContact({ email, phone }) {
  if (Boolean(email) === Boolean(phone)) {
    throw new ValidationError({ email: 'Enter either an e-mail address or a phone number.' });
  }
  return email ? { email } : { phone };
}
