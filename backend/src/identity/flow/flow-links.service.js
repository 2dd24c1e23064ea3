import { randomBytes } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { PrismaService } from '../../database/prisma.service.js';
import { Clock } from '../../integrations/clock.js';
import { KeyringService } from '../../keyring/keyring.service.js';
import { SETTINGS } from '../../settings/settings.js';

const TOKEN_BYTES = 32;

/**
 * A link is single-use: the first browser to open it gets a `browserToken`, and from then on the
 * link works only together with that token. A reload thus continues the check, and a copy of the
 * link is useless.
 */
@Injectable()
@Dependencies(PrismaService, Clock, KeyringService, SETTINGS)
export class FlowLinksService {
  constructor(prisma, clock, keyring, settings) {
    this.prisma = prisma;
    this.clock = clock;
    this.keyring = keyring;
    this.settings = settings;
  }

  createLink() {
    const linkToken = generateToken();
    return {
      url: `${this.settings.PUBLIC_URL}/identity/${linkToken}`,
      linkTokenHash: this.#hashToken(linkToken),
    };
  }

  /** Returns a new browser token, or null when the link has been opened before or is unknown. */
  async claimLink(linkToken) {
    const browserToken = generateToken();
    const { count } = await this.prisma.identityCheck.updateMany({
      where: { linkTokenHash: this.#hashToken(linkToken), browserTokenHash: null },
      data: { browserTokenHash: this.#hashToken(browserToken) },
    });
    return count === 1 ? browserToken : null;
  }

  /** Returns `{ check }`, or `{ failure }` with 'expired' or 'used'. */
  async resolveLink(linkToken, browserToken) {
    const check = await this.prisma.identityCheck.findFirst({
      where: {
        linkTokenHash: this.#hashToken(linkToken),
        status: { not: 'abandoned' },
        expiresAt: { gt: this.clock.now() },
        user: { status: { not: 'deleted' } },
      },
      include: { images: true },
    });
    if (!check) return { failure: 'expired' };
    if (check.browserTokenHash !== this.#hashToken(browserToken)) return { failure: 'used' };
    return { check };
  }

  #hashToken(token) {
    return this.keyring.computeHash('identity-link', token);
  }
}

function generateToken() {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}
