import { Dependencies, Injectable } from '@nestjs/common';
import { findIneligibilityReason, getEligibilityDate } from '@stowhood/domain/identity';
import { BansService } from '../auth/bans.service.js';
import { KeyringService } from '../keyring/keyring.service.js';

const FIELDS_KEY_PURPOSE = 'identity-fields';

/** What a check keeps of its document: encrypted fields, and only a keyed hash of the number. */
@Injectable()
@Dependencies(KeyringService, BansService)
export class DocumentFieldsService {
  constructor(keyring, bans) {
    this.keyring = keyring;
    this.bans = bans;
  }

  /** Returns the IdentityCheck columns that store a document's fields. */
  encodeFields(documentType, { documentNumber, ...fields }) {
    // Two issuers can use one number. The birth date tells them apart, and unlike a passport's
    // issuer it has a check digit.
    const number = documentNumber.toUpperCase().replace(/[^A-Z\d]/g, '');
    return {
      documentHash: this.keyring.computeHash(
        'identity-document',
        documentType,
        number,
        fields.birthDate,
      ),
      encryptedFields: this.keyring.encryptBytes(FIELDS_KEY_PURPOSE, JSON.stringify(fields)),
    };
  }

  /** Returns `{ fullName, birthDate, expiryDate, issuer? }`, or null when `check` holds none. */
  decodeFields({ encryptedFields }) {
    if (!encryptedFields) return null;
    return JSON.parse(this.keyring.decryptBytes(FIELDS_KEY_PURPOSE, encryptedFields));
  }

  /** Returns the rejection reason that rules out the document of `check`, or null. */
  async findRejectionReason(transaction, check) {
    if (await this.bans.isHashBanned(transaction, check.documentHash)) {
      return 'document_not_accepted';
    }
    return findIneligibilityReason(this.decodeFields(check), getEligibilityDate(check.createdAt));
  }
}
