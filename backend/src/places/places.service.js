import { Dependencies, Injectable } from '@nestjs/common';
import { buildTypedRanges, buildTypoRanges } from './key-ranges.js';
import { parsePlaceQuery } from './parse-place-query.js';
import {
  findAreas,
  findLocalities,
  findStreets,
  findZips,
  MAX_RESULT_COUNT,
} from './place-queries.js';
import { PlacesPool } from './places-pool.js';
import { isStreetSuffix } from './search-keys.js';

// A match on a smaller town may be a typo: "Huston" is in Idaho, but most people mean Houston.
const MIN_CONFIDENT_POPULATION = 5000;
const TYPO_PENALTY = 3.5;

@Injectable()
@Dependencies(PlacesPool)
export class PlacesService {
  constructor(pool) {
    this.pool = pool;
  }

  /** Places that match `text`, best first. The optional `center` favors those near it. */
  async geocodeText(text, center) {
    const matches = await this.findMatches(parsePlaceQuery(text), center);
    return matches
      .filter((match, index) => matches.findIndex(({ label }) => label === match.label) === index)
      .slice(0, MAX_RESULT_COUNT)
      .map(({ label, lat, lng, precision }) => ({ label, lat, lng, precision }));
  }

  /** The town around a point, as "Chicago, IL", or null far from any US ZIP code. */
  async findLocality({ lat, lng }) {
    const [locality] = await findLocalities(this.pool, [{ lat, lng }]);
    return locality;
  }

  async findMatches(query, center) {
    const [zip] = query.zipCode ? await findZips(this.pool, [query.zipCode]) : [];
    if (query.words.length === 0) return zip ? [zip] : [];
    if (zip) {
      const streetFilter = { center: zip, houseNumber: query.houseNumber, zipCode: zip.zipCode };
      const hasStreet = query.houseNumber || query.words.some(isStreetSuffix);
      return hasStreet ? [...(await this.matchStreets(query.words, streetFilter)), zip] : [zip];
    }

    const matches = query.houseNumber
      ? await this.matchStreets(query.words, { center, houseNumber: query.houseNumber })
      : await this.matchNames(query.words, center);
    return matches.length > 0 ? matches : this.matchLocality(query.localityCandidates, center);
  }

  async matchStreets(words, streetFilter) {
    const matches = await findStreets(this.pool, buildTypedRanges(words), streetFilter);
    return matches.length > 0
      ? matches
      : findStreets(this.pool, buildTypoRanges(words), streetFilter);
  }

  async matchNames(words, center) {
    const ranges = buildTypedRanges(words);
    const [areas, streets] = await Promise.all([
      findAreas(this.pool, ranges, center),
      findStreets(this.pool, ranges, { center }),
    ]);
    const matches = [...areas, ...streets];
    const isConfident =
      streets.length > 0 ||
      areas.length >= MAX_RESULT_COUNT ||
      areas.some(({ population }) => population >= MIN_CONFIDENT_POPULATION);

    if (!isConfident) {
      const typoRanges = buildTypoRanges(words);
      const correctedAreas = await findAreas(this.pool, typoRanges, center);
      matches.push(
        ...correctedAreas.map((area) => ({ ...area, score: area.score - TYPO_PENALTY })),
      );
      if (matches.length === 0) return findStreets(this.pool, typoRanges, { center });
    }
    return matches.sort((first, second) => second.score - first.score);
  }

  async matchLocality(localityCandidates, center) {
    for (const buildRanges of [buildTypedRanges, buildTypoRanges]) {
      for (const words of localityCandidates) {
        const areas = await findAreas(this.pool, buildRanges(words), center);
        if (areas.length > 0) return areas;
      }
    }
    return [];
  }
}
