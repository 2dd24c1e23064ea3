import { Bind, Controller, Delete, Dependencies, Get, HttpCode } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { CurrentUser } from '../auth/access.decorators.js';
import { SafeToRerun } from '../idempotency/safe-to-rerun.decorator.js';
import { AccountDeletionService } from './account-deletion.service.js';
import { DeletionPreviewService } from './deletion-preview.service.js';

@Controller('me')
@Dependencies(AccountDeletionService, DeletionPreviewService)
export class AccountDeletionController {
  constructor(accountDeletion, deletionPreview) {
    this.accountDeletion = accountDeletion;
    this.deletionPreview = deletionPreview;
  }

  @Get('deletion-preview')
  @ApiOperation({ summary: 'Read what deleting my account would do, and what blocks it' })
  @Bind(CurrentUser())
  getPreview(user) {
    return this.deletionPreview.getPreview(user.id);
  }

  @Delete()
  @SafeToRerun()
  @HttpCode(204)
  @ApiOperation({ summary: 'Delete my account' })
  @Bind(CurrentUser())
  deleteAccount(user) {
    return this.accountDeletion.deleteAccount(user.id);
  }
}
