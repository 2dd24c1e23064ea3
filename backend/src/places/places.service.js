import { Dependencies, Injectable } from '@nestjs/common';
import { buildPhraseRanges, buildTypedRanges, buildTypoRanges } from './key-ranges.js';
import { parsePlaceQuery } from './parse-place-query.js';
import {
  findAreas,
  findLocalities,
  findStreets,
  findZips,
  MAX_RESULT_COUNT,
} from './place-queries.js';
import { PlacesPool } from './places-pool.js';
import { isStreetSuffix, splitWords } from './search-keys.js';

// A match on a smaller town may be a typo: "Huston" is in Idaho, but most people mean Houston.
const MIN_CONFIDENT_POPULATION = 5000;
const TYPO_PENALTY = 3.5;
// The score of an exact name with MIN_CONFIDENT_POPULATION, far from the map.
const MIN_PHRASE_SCORE = 5.2;
const ZIP_CODE_LENGTH = 5;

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

    const { houseNumber, words } = query;
    const strategies = houseNumber
      ? [() => this.matchLeadingZip(query), () => this.matchStreets(words, { center, houseNumber })]
      : [() => this.matchNames(query, center), () => this.matchPhrases(words, center)];
    for (const runStrategy of strategies) {
      const matches = await runStrategy();
      if (matches.length > 0) return matches;
    }
    return this.matchTownFirst(query, center);
  }

  async matchStreets(words, streetFilter) {
    const matches = await findStreets(this.pool, buildTypedRanges(words), streetFilter);
    return matches.length > 0
      ? matches
      : findStreets(this.pool, buildTypoRanges(words), streetFilter);
  }

  async matchNames({ words, endsWithState }, center) {
    // "Cedar, MI" is not the start of "Cedar Mill".
    const ranges = buildTypedRanges(words).filter(({ regionKey }) => regionKey || !endsWithState);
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

  /** Finds a name among other words. Without a state, a distant village is a coincidence. */
  async matchPhrases(words, center) {
    const ranges = buildPhraseRanges(words);
    const hasState = ranges.some(({ regionKey }) => regionKey);
    const areas = await findAreas(this.pool, ranges, center);
    return areas
      .filter(({ score }) => hasState || score >= MIN_PHRASE_SCORE)
      .sort((first, second) => Number(first.isAlias) - Number(second.isAlias));
  }

  /** Finds the town of an address that did not match as typed, and then the street in that town. */
  async matchTownFirst({ addressSplits, houseNumber }, center) {
    const strategies = [
      (words) => findAreas(this.pool, buildTypedRanges(words), center),
      (words) => findAreas(this.pool, buildTypoRanges(words), center),
      (words) => this.matchPhrases(words, center),
    ];
    for (const runStrategy of strategies) {
      for (const { streetWords, townWords } of addressSplits) {
        const areas = await runStrategy(townWords);
        if (areas.length === 0) continue;
        const ranges = buildTypedRanges([...streetWords, ...splitWords(areas[0].locality)]);
        return [...(await findStreets(this.pool, ranges, { center, houseNumber })), ...areas];
      }
    }
    return [];
  }

  /** "60647 Chicago" parses as a house number and a street. */
  async matchLeadingZip({ houseNumber, words }) {
    if (houseNumber.length !== ZIP_CODE_LENGTH) return [];
    const zips = await findZips(this.pool, [houseNumber]);
    return zips.filter(({ locality }) => splitWords(locality).includes(words[0]));
  }
}
