import { Dependencies, Injectable } from '@nestjs/common';
import { DEFAULT_PREFERENCE, OPTIONAL_TOPICS } from '@stowhood/domain/notifications';
import { PrismaService } from '../database/prisma.service.js';

function toPreference(topic, row) {
  const { banner, email, sms } = row ?? DEFAULT_PREFERENCE;
  return { topic, banner, email, sms };
}

@Injectable()
@Dependencies(PrismaService)
export class PreferencesService {
  constructor(prisma) {
    this.prisma = prisma;
  }

  async listPreferences(userId) {
    const rows = await this.prisma.notificationPreference.findMany({ where: { userId } });
    const rowsByTopic = new Map(rows.map((row) => [row.topic, row]));
    const items = OPTIONAL_TOPICS.map((topic) => toPreference(topic, rowsByTopic.get(topic)));
    return { items, nextCursor: null };
  }

  async getPreference(userId, topic) {
    const where = { userId_topic: { userId, topic } };
    return toPreference(topic, await this.prisma.notificationPreference.findUnique({ where }));
  }

  async updatePreference(userId, { topic, banner, email, sms }) {
    const row = await this.prisma.notificationPreference.upsert({
      where: { userId_topic: { userId, topic } },
      create: { userId, topic, banner, email, sms },
      update: { banner, email, sms },
    });
    return toPreference(topic, row);
  }
}
