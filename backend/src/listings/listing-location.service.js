import { Dependencies, Injectable } from '@nestjs/common';
import lookUpTimeZone from '@photostructure/tz-lookup';
import { computeDistanceMeters } from '@stowhood/domain/geo';
import { lockOwnAccount } from '../auth/lock-own-account.js';
import { PrismaService } from '../database/prisma.service.js';
import { PlacesService } from '../places/places.service.js';
import { drawPublicPoint } from './draw-public-point.js';

const REUSE_RADIUS_METERS = 50;
const UNSET_LOCATION = { approxLat: null, approxLng: null, locality: null, timeZone: null };

@Injectable()
@Dependencies(PrismaService, PlacesService)
export class ListingLocationService {
  constructor(prisma, places) {
    this.prisma = prisma;
    this.places = places;
  }

  /**
   * Returns the columns that follow from `exactPoint`. All of them derive from the public point, so
   * none narrows down the exact one. Call it outside any transaction.
   */
  async resolvePublicLocation(hostId, exactPoint) {
    if (exactPoint.lat === null) return UNSET_LOCATION;

    const { lat, lng } = await this.prisma.$transaction(async (transaction) => {
      await lockOwnAccount(transaction, hostId);
      return this.#findOrCreatePublicPoint(transaction, hostId, exactPoint);
    });
    return {
      approxLat: lat,
      approxLng: lng,
      locality: await this.places.findLocality({ lat, lng }),
      timeZone: lookUpTimeZone(lat, lng),
    };
  }

  // The oldest match wins, so a point drawn later nearby never replaces the one already shown.
  async #findOrCreatePublicPoint(transaction, hostId, exactPoint) {
    const storedPoints = await transaction.publicPoint.findMany({
      where: { hostId },
      orderBy: { id: 'asc' },
    });
    const reusablePoint = storedPoints.find(
      ({ originLat, originLng }) =>
        computeDistanceMeters(exactPoint, { lat: originLat, lng: originLng }) <=
        REUSE_RADIUS_METERS,
    );
    if (reusablePoint) return reusablePoint;

    const origin = { originLat: exactPoint.lat, originLng: exactPoint.lng };
    return transaction.publicPoint.create({
      data: { hostId, ...origin, ...drawPublicPoint(exactPoint) },
    });
  }
}
