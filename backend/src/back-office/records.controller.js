import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { IdParam, ValidQuery } from '../http/parameters.js';
import { CurrentStaff, StaffOnly } from '../staff/staff.decorators.js';
import { BookingRecordsService } from './booking-records.service.js';
import { BookingSearchDto, ListingSearchDto, TranscriptQueryDto } from './dto/back-office.dto.js';
import { ListingRecordsService } from './listing-records.service.js';
import { TranscriptsService } from './transcripts.service.js';

@Controller('staff')
@StaffOnly()
@Dependencies(ListingRecordsService, BookingRecordsService, TranscriptsService)
export class RecordsController {
  constructor(listings, bookings, transcripts) {
    this.listings = listings;
    this.bookings = bookings;
    this.transcripts = transcripts;
  }

  @Get('listings')
  @ApiOperation({ summary: 'Search listings by title, address or id' })
  @Bind(ValidQuery(ListingSearchDto))
  searchListings(query) {
    return this.listings.searchListings(query);
  }

  @Get('listings/:id')
  @ApiOperation({ summary: 'Get any listing with its address' })
  @Bind(IdParam())
  getListing(listingId) {
    return this.listings.getListing(listingId);
  }

  @Get('bookings')
  @ApiOperation({ summary: 'Search bookings by member, listing or id' })
  @Bind(ValidQuery(BookingSearchDto))
  searchBookings(query) {
    return this.bookings.searchBookings(query);
  }

  @Get('bookings/:id')
  @ApiOperation({ summary: 'Get any booking with its terms, money and hand-over records' })
  @Bind(IdParam())
  getBooking(bookingId) {
    return this.bookings.getBooking(bookingId);
  }

  @Get('conversations/:id/messages')
  @ApiOperation({ summary: 'Read a conversation, newest first; each read is audited' })
  @Bind(CurrentStaff(), IdParam(), ValidQuery(TranscriptQueryDto))
  listMessages(staff, conversationId, { cursor }) {
    return this.transcripts.listMessages(staff.id, conversationId, cursor);
  }
}
