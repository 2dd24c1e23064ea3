import { doNamesMatch } from '@stowhood/domain/identity';

/** Returns the keys of REVIEW_FLAGS that apply to a case, the most serious first. */
export function listReviewFlags({ member, readingStatus, fields, otherHolders, rejections }) {
  const conditions = {
    duplicate_document: otherHolders.length > 0,
    member_suspended: member.status === 'suspended',
    unreadable: readingStatus === 'skipped',
    name_mismatch: fields !== null && !doNamesMatch(member.displayName, fields.fullName),
    previously_rejected: rejections.length > 0,
  };
  return Object.keys(conditions).filter((flag) => conditions[flag]);
}
