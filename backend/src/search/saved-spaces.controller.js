import { Bind, Controller, Delete, Dependencies, Get, HttpCode, Put } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { CurrentUser } from '../auth/access.decorators.js';
import { PageQueryDto } from '../http/page-query.dto.js';
import { IdParam, ValidQuery } from '../http/parameters.js';
import { SafeToRerun } from '../idempotency/safe-to-rerun.decorator.js';
import { SavedSpacesService } from './saved-spaces.service.js';

@Controller('saved-spaces')
@Dependencies(SavedSpacesService)
export class SavedSpacesController {
  constructor(savedSpaces) {
    this.savedSpaces = savedSpaces;
  }

  @Get()
  @ApiOperation({ summary: 'List the cards of my saved spaces, most recent first' })
  @Bind(CurrentUser(), ValidQuery(PageQueryDto))
  listSavedCards(user, { cursor }) {
    return this.savedSpaces.listSavedCards(user.id, cursor);
  }

  @Get('ids')
  @ApiOperation({ summary: 'List the listing ids of all my saved spaces' })
  @Bind(CurrentUser())
  async listSavedIds(user) {
    return { listingIds: await this.savedSpaces.listSavedIds(user.id) };
  }

  @Put(':listingId')
  @SafeToRerun()
  @HttpCode(204)
  @ApiOperation({ summary: 'Save a listing' })
  @Bind(CurrentUser(), IdParam('listingId'))
  saveSpace(user, listingId) {
    return this.savedSpaces.saveSpace(user.id, listingId);
  }

  @Delete(':listingId')
  @SafeToRerun()
  @HttpCode(204)
  @ApiOperation({ summary: 'Remove a listing from my saved spaces' })
  @Bind(CurrentUser(), IdParam('listingId'))
  removeSavedSpace(user, listingId) {
    return this.savedSpaces.removeSavedSpace(user.id, listingId);
  }
}
