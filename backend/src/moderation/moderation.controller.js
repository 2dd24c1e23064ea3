import { Bind, Controller, Dependencies, HttpCode, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { PrismaService } from '../database/prisma.service.js';
import { IdParam, ValidBody } from '../http/parameters.js';
import { StaffReasonDto } from '../staff/dto/common.dto.js';
import { CurrentStaff, StaffOnly } from '../staff/staff.decorators.js';
import { ListingModerationService } from './listing-moderation.service.js';
import { MemberModerationService } from './member-moderation.service.js';

@Controller('staff')
@StaffOnly()
@Dependencies(PrismaService, MemberModerationService, ListingModerationService)
export class ModerationController {
  constructor(prisma, members, listings) {
    this.prisma = prisma;
    this.members = members;
    this.listings = listings;
  }

  @Post('members/:id/suspend')
  @HttpCode(204)
  @ApiOperation({ summary: 'Suspend a member, hide their listings and cancel their open requests' })
  @Bind(CurrentStaff(), IdParam(), ValidBody(StaffReasonDto))
  suspendMember(staff, userId, { reason }) {
    return this.prisma.$transaction((transaction) =>
      this.members.suspendMember(transaction, userId, { staffId: staff.id, reason }),
    );
  }

  @Post('members/:id/reinstate')
  @HttpCode(204)
  @ApiOperation({ summary: 'Reinstate a suspended member' })
  @Bind(CurrentStaff(), IdParam(), ValidBody(StaffReasonDto))
  reinstateMember(staff, userId, { reason }) {
    return this.prisma.$transaction((transaction) =>
      this.members.reinstateMember(transaction, userId, { staffId: staff.id, reason }),
    );
  }

  @Post('listings/:id/take-down')
  @HttpCode(204)
  @ApiOperation({ summary: 'Take a listing down, so that its host cannot publish it again' })
  @Bind(CurrentStaff(), IdParam(), ValidBody(StaffReasonDto))
  takeDownListing(staff, listingId, { reason }) {
    return this.prisma.$transaction((transaction) =>
      this.listings.takeDownListing(transaction, listingId, { staffId: staff.id, reason }),
    );
  }

  @Post('listings/:id/restore')
  @HttpCode(204)
  @ApiOperation({ summary: 'Lift a takedown' })
  @Bind(CurrentStaff(), IdParam(), ValidBody(StaffReasonDto))
  restoreListing(staff, listingId, { reason }) {
    return this.prisma.$transaction((transaction) =>
      this.listings.restoreListing(transaction, listingId, { staffId: staff.id, reason }),
    );
  }
}
