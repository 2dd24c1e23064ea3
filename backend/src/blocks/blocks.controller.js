import { Bind, Controller, Delete, Dependencies, Get, HttpCode, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { CurrentUser } from '../auth/access.decorators.js';
import { PageQueryDto } from '../http/page-query.dto.js';
import { IdParam, ValidQuery } from '../http/parameters.js';
import { SafeToRerun } from '../idempotency/safe-to-rerun.decorator.js';
import { BlocksService } from './blocks.service.js';

@Controller()
@Dependencies(BlocksService)
export class BlocksController {
  constructor(blocks) {
    this.blocks = blocks;
  }

  @Get('blocks')
  @ApiOperation({ summary: 'List the members that I blocked' })
  @Bind(CurrentUser(), ValidQuery(PageQueryDto))
  listBlocks(user, { cursor }) {
    return this.blocks.listBlocks(user.id, cursor);
  }

  @Get('users/:id/block')
  @ApiOperation({ summary: 'Tell whether I blocked a member' })
  @Bind(CurrentUser(), IdParam())
  async getBlockStatus(user, blockedId) {
    const blockerIds = await this.blocks.findBlockerIds(user.id, blockedId);
    return { isBlocked: blockerIds.includes(user.id) };
  }

  @Post('users/:id/block')
  @SafeToRerun()
  @HttpCode(204)
  @ApiOperation({ summary: 'Block a member' })
  @Bind(CurrentUser(), IdParam())
  blockUser(user, blockedId) {
    return this.blocks.blockUser(user.id, blockedId);
  }

  @Delete('users/:id/block')
  @SafeToRerun()
  @HttpCode(204)
  @ApiOperation({ summary: 'Unblock a member' })
  @Bind(CurrentUser(), IdParam())
  unblockUser(user, blockedId) {
    return this.blocks.unblockUser(user.id, blockedId);
  }
}
