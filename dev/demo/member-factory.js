import { PhotosService } from '@stowhood/backend/photos/photos.service';
import { subDays } from 'date-fns/subDays';
import { createMember } from '../fixtures/members.js';
import { addCard, addPayoutAccount } from '../fixtures/payments.js';
import { createRandom } from '../scenes/engine/random.js';
import { renderAvatar } from '../scenes/render-avatar.js';
import { FAMILY_NAMES, GIVEN_NAMES, HOST_BIOS, RENTER_BIOS } from './content/people.js';
import { generateMarkedSubject } from './seed-marker.js';

// 555-0100 to 555-0199 are reserved for fiction. Area code 312 is left free for trying the app.
const AREA_CODES = ['872', '708', '847'];
const NUMBERS_PER_AREA_CODE = 100;
const MAX_MEMBERSHIP_DAYS = 600;

/** Creates signed-in members with distinct names and avatars. `overrides` are User columns. */
export class MemberFactory {
  #stack;
  #memberCount = 0;

  constructor(stack) {
    this.#stack = stack;
  }

  async createHost(overrides) {
    const bio = HOST_BIOS[this.#memberCount % HOST_BIOS.length];
    const host = await this.createMember({ bio, ...overrides });
    return { ...host, payoutAccount: await addPayoutAccount(this.#stack, host) };
  }

  async createRenter({ cardBehavior, ...overrides } = {}) {
    const bio = RENTER_BIOS[this.#memberCount % RENTER_BIOS.length];
    const renter = await this.createMember({ bio, ...overrides });
    return { ...renter, card: await addCard(this.#stack, renter, cardBehavior) };
  }

  async createMember(overrides) {
    const { hairLength, ...columns } = { ...this.#generateProfile(), ...overrides };
    const member = await createMember(this.#stack, columns);
    await this.#attachAvatar(member, await renderAvatar(member.displayName, { hairLength }));
    return member;
  }

  #generateProfile() {
    const index = this.#memberCount;
    this.#memberCount += 1;

    const hairLength = index % 2 === 0 ? 'long' : 'short';
    const givenNames = GIVEN_NAMES[hairLength];
    const givenName = givenNames[Math.floor(index / 2) % givenNames.length];
    const familyName = FAMILY_NAMES[index % FAMILY_NAMES.length];
    const areaCode = AREA_CODES[Math.floor(index / NUMBERS_PER_AREA_CODE)];
    const membershipDays = createRandom(index).integer(0, MAX_MEMBERSHIP_DAYS);
    return {
      hairLength,
      authSubject: generateMarkedSubject(),
      displayName: `${givenName} ${familyName}`,
      email: `${givenName}.${familyName}@example.com`.toLowerCase(),
      phone: `+1${areaCode}${5_550_100 + (index % NUMBERS_PER_AREA_CODE)}`,
      createdAt: subDays(this.#stack.clock.now(), membershipDays),
    };
  }

  async #attachAvatar({ id }, bytes) {
    const { app, prisma } = this.#stack;
    const photos = app.get(PhotosService);
    const photo = await photos.createPhoto(id, 'profile', bytes);
    await photos.attachPhotos(prisma, [photo.id], { ownerId: id, purpose: 'profile' });
    await prisma.user.update({ where: { id }, data: { photoId: photo.id } });
  }
}
