import { applyDecorators, createParamDecorator, SetMetadata, UseGuards } from '@nestjs/common';
import { ApiBearerAuth } from '@nestjs/swagger';
import { PUBLIC_METADATA } from '../auth/access.decorators.js';
import { STAFF_ROLE_METADATA, StaffGuard } from './staff.guard.js';

/** Requires a staff session in place of a member's. The module must import StaffModule. */
export function StaffOnly(role = 'agent') {
  return applyDecorators(
    SetMetadata(PUBLIC_METADATA, true),
    SetMetadata(STAFF_ROLE_METADATA, role),
    UseGuards(StaffGuard),
    ApiBearerAuth('staff'),
  );
}

/** Binds `{ id, name, email, role, sessionId }`. */
export const CurrentStaff = createParamDecorator(
  (_data, context) => context.switchToHttp().getRequest().staff,
);
