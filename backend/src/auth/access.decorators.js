import { applyDecorators, createParamDecorator, SetMetadata } from '@nestjs/common';
import { ApiSecurity } from '@nestjs/swagger';

export const PUBLIC_METADATA = Symbol('public');
export const REQUIREMENTS_METADATA = Symbol('requirements');

/** Exempts a route from the member session that every other route requires. */
export function Public() {
  return applyDecorators(SetMetadata(PUBLIC_METADATA, true), ApiSecurity({}));
}

/** Runs assertions from member-requirements.js against the caller before the route. */
export function Requires(...assertions) {
  return SetMetadata(REQUIREMENTS_METADATA, assertions);
}

/** Binds `{ id, sessionId, status, termsVersion, idVerified, phoneVerified }`. */
export const CurrentUser = createParamDecorator(
  (_data, context) => context.switchToHttp().getRequest().user,
);
