import { Bind, Controller, Delete, Dependencies, Get, HttpCode, Patch, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { CurrentUser, Requires } from '../auth/access.decorators.js';
import { assertGoodStanding, assertVerified } from '../auth/member-requirements.js';
import { PageQueryDto } from '../http/page-query.dto.js';
import { IdParam, ValidBody, ValidQuery } from '../http/parameters.js';
import { IdempotencyScope } from '../idempotency/idempotency-scope.decorator.js';
import { SafeToRerun } from '../idempotency/safe-to-rerun.decorator.js';
import { ListingFieldsDto } from './dto/listing.dto.js';
import { ListingEditorService } from './listing-editor.service.js';
import { ListingReaderService } from './listing-reader.service.js';
import { ListingStatusService } from './listing-status.service.js';

const RENTED_LISTING_NOTE =
  'Declines open requests. While a booking holds a spot, responds 409 with its id in details.bookingId.';

@Controller()
@Dependencies(ListingReaderService, ListingEditorService, ListingStatusService)
export class ListingsController {
  constructor(listingReader, listingEditor, listingStatus) {
    this.listingReader = listingReader;
    this.listingEditor = listingEditor;
    this.listingStatus = listingStatus;
  }

  @Get('me/listings')
  @ApiOperation({ summary: 'List my listings, with spots taken and open requests' })
  @Bind(CurrentUser(), ValidQuery(PageQueryDto))
  listOwnListings(user, { cursor }) {
    return this.listingReader.listOwnListings(user.id, cursor);
  }

  @Post('listings')
  @ApiOperation({ summary: 'Create a draft listing' })
  @Bind(CurrentUser(), ValidBody(ListingFieldsDto), IdempotencyScope())
  createDraft(user, fields, idempotencyScope) {
    return this.listingEditor.createDraft(user.id, fields, idempotencyScope);
  }

  @Get('listings/:id')
  @ApiOperation({ summary: 'Read a listing; only its host and current renters get the address' })
  @Bind(CurrentUser(), IdParam())
  getListing(user, listingId) {
    return this.listingReader.getListing(user.id, listingId);
  }

  @Patch('listings/:id')
  @SafeToRerun()
  @ApiOperation({ summary: 'Edit my listing; a published one must stay complete' })
  @Bind(CurrentUser(), IdParam(), ValidBody(ListingFieldsDto))
  updateListing(user, listingId, fields) {
    return this.listingEditor.updateListing(user.id, listingId, fields);
  }

  @Post('listings/:id/duplicate')
  @ApiOperation({ summary: 'Copy my listing into a new draft' })
  @Bind(CurrentUser(), IdParam(), IdempotencyScope())
  duplicateListing(user, listingId, idempotencyScope) {
    return this.listingEditor.duplicateListing(user.id, listingId, idempotencyScope);
  }

  @Post('listings/:id/publish')
  @SafeToRerun()
  @HttpCode(200)
  @Requires(assertGoodStanding, assertVerified)
  @ApiOperation({ summary: 'Publish my draft or resume my paused listing' })
  @Bind(CurrentUser(), IdParam())
  publishListing(user, listingId) {
    return this.listingStatus.publishListing(user.id, listingId);
  }

  @Post('listings/:id/pause')
  @SafeToRerun()
  @HttpCode(200)
  @ApiOperation({ summary: 'Take my listing out of search', description: RENTED_LISTING_NOTE })
  @Bind(CurrentUser(), IdParam())
  pauseListing(user, listingId) {
    return this.listingStatus.pauseListing(user.id, listingId);
  }

  @Delete('listings/:id')
  @SafeToRerun()
  @HttpCode(204)
  @ApiOperation({ summary: 'Delete my listing', description: RENTED_LISTING_NOTE })
  @Bind(CurrentUser(), IdParam())
  deleteListing(user, listingId) {
    return this.listingStatus.deleteListing(user.id, listingId);
  }
}
