import { Injectable } from '@nestjs/common';
import lookUpTimeZone from '@photostructure/tz-lookup';
import { computeDistanceMeters } from '@stowhood/domain/geo';
import { drawPublicPoint } from './draw-public-point.js';

const REUSE_RADIUS_METERS = 50;
const UNSET_LOCATION = { approxLat: null, approxLng: null, locality: null, timeZone: null };

@Injectable()
export class ListingLocationService {
  /**
   * Returns the public location columns for `exactPoint`. All of them derive from the public
   * point, so none narrows down the exact one. The caller must hold the lock on the host.
   */
  async resolvePublicLocation(transaction, hostId, exactPoint) {
    if (exactPoint.lat === null) return UNSET_LOCATION;

    const { lat, lng } = await this.#findOrCreatePublicPoint(transaction, hostId, exactPoint);
    return {
      approxLat: lat,
      approxLng: lng,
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
