import { Dependencies, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { readBearerToken } from '../auth/read-bearer-token.js';
import { ForbiddenError, UnauthorizedError } from '../http/api-errors.js';
import { StaffSessionsService } from './staff-sessions.service.js';
import { toStaffMember } from './staff.mapper.js';

export const STAFF_ROLE_METADATA = Symbol('staffRole');

@Injectable()
@Dependencies(Reflector, StaffSessionsService)
export class StaffGuard {
  constructor(reflector, sessions) {
    this.reflector = reflector;
    this.sessions = sessions;
  }

  async canActivate(context) {
    const request = context.switchToHttp().getRequest();
    const session = await this.sessions.findSession(readBearerToken(request));
    if (!session) throw new UnauthorizedError();

    const targets = [context.getHandler(), context.getClass()];
    const requiredRole = this.reflector.getAllAndOverride(STAFF_ROLE_METADATA, targets);
    if (requiredRole === 'admin' && session.staff.role !== 'admin') {
      throw new ForbiddenError('admin_required', 'Only an admin can do this.');
    }

    request.staff = { ...toStaffMember(session.staff), sessionId: session.id };
    context.switchToHttp().getResponse().set('Cache-Control', 'no-store');
    return true;
  }
}
