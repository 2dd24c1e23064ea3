import { Bind, Controller, Dependencies, Get, Header } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { CurrentUser } from '../auth/access.decorators.js';
import { DataExportService } from './data-export.service.js';

@Controller('me')
@Dependencies(DataExportService)
export class DataExportController {
  constructor(dataExport) {
    this.dataExport = dataExport;
  }

  @Get('export')
  @Header('Cache-Control', 'no-store')
  @ApiOperation({ summary: 'Download my data' })
  @Bind(CurrentUser())
  exportData(user) {
    return this.dataExport.exportData(user.id);
  }
}
