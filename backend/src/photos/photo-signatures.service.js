import { Dependencies, Injectable } from '@nestjs/common';
import { secondsInHour } from 'date-fns/constants';
import { getUnixTime } from 'date-fns/getUnixTime';
import { Clock } from '../integrations/clock.js';
import { areSecretsEqual, KeyringService } from '../keyring/keyring.service.js';

const LINK_TTL_HOURS = 2;

@Injectable()
@Dependencies(Clock, KeyringService)
export class PhotoSignaturesService {
  constructor(clock, keyring) {
    this.clock = clock;
    this.keyring = keyring;
  }

  // The expiry is a whole hour, so a refetch yields the same URL and the image cache still hits.
  signPhoto(photoId) {
    const currentHour = Math.floor(getUnixTime(this.clock.now()) / secondsInHour);
    const expires = (currentHour + LINK_TTL_HOURS) * secondsInHour;
    return { expires, signature: this.#computeSignature(photoId, expires) };
  }

  isSignatureValid(photoId, { expires = 0, signature = '' }) {
    const isExpired = expires <= getUnixTime(this.clock.now());
    return !isExpired && areSecretsEqual(signature, this.#computeSignature(photoId, expires));
  }

  #computeSignature(photoId, expires) {
    return this.keyring.computeHash('photo-link', photoId, expires);
  }
}
