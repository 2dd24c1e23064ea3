import { Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { getExampleNumber, isSupportedCountry } from 'libphonenumber-js';
import exampleNumbers from 'libphonenumber-js/examples.mobile.json';
import { SETTINGS } from '../settings/settings.js';
import { Public } from './access.decorators.js';

const REGION_NAMES = new Intl.DisplayNames('en-US', { type: 'region' });

function describeCountry(code) {
  const exampleNumber = getExampleNumber(code, exampleNumbers);
  return {
    code,
    name: REGION_NAMES.of(code),
    callingCode: exampleNumber.countryCallingCode,
    exampleNumber: exampleNumber.formatNational(),
  };
}

@Controller('sms-countries')
@Dependencies(SETTINGS)
export class SmsCountriesController {
  constructor({ SMS_COUNTRIES }) {
    this.countries = SMS_COUNTRIES.filter((code) => isSupportedCountry(code)).map(describeCountry);
  }

  @Get()
  @Public()
  @ApiOperation({ summary: 'List the countries to which codes are texted, the default one first' })
  listCountries() {
    return { items: this.countries, nextCursor: null };
  }
}
