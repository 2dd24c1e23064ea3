import { Dependencies, Injectable } from '@nestjs/common';
import { buildBoundsAround, METERS_PER_MILE } from '@stowhood/domain/geo';
import { PrismaService } from '../database/prisma.service.js';
import { MatchesService } from './matches.service.js';
import { findPercentile } from './price-statistics.js';

const SEARCH_RADIUS_METERS = 25 * METERS_PER_MILE;
const MAX_AREA_RATIO = 1.5;
const MIN_COMPARABLES = 3;
const MAX_COMPARABLES = 30;

@Injectable()
@Dependencies(PrismaService, MatchesService)
export class PriceSuggestionService {
  constructor(prisma, matches) {
    this.prisma = prisma;
    this.matches = matches;
  }

  /** The quartiles of what other hosts ask for the nearest spaces of that type and a similar size. */
  async suggestPrice(hostId, space) {
    const comparablePrices = await this.#findComparablePrices(hostId, space);
    const prices = comparablePrices.length >= MIN_COMPARABLES ? comparablePrices : [];
    return {
      comparableCount: comparablePrices.length,
      lowCents: findPercentile(prices, 25),
      medianCents: findPercentile(prices, 50),
      highCents: findPercentile(prices, 75),
    };
  }

  async #findComparablePrices(hostId, { lat, lng, spaceType, areaSqFt }) {
    const origin = { lat, lng };
    const filters = {
      spaceType: [spaceType],
      minAreaSqFt: areaSqFt / MAX_AREA_RATIO,
      maxAreaSqFt: areaSqFt * MAX_AREA_RATIO,
    };
    const matches = await this.matches.findNearestPrices(
      { origin, filters, bounds: buildBoundsAround(origin, SEARCH_RADIUS_METERS) },
      MAX_COMPARABLES,
    );
    const listings = await this.prisma.listing.findMany({
      where: { id: { in: matches.map(({ listingId }) => listingId) }, hostId: { not: hostId } },
      select: { monthlyPriceCents: true },
    });
    return listings.map(({ monthlyPriceCents }) => monthlyPriceCents);
  }
}
