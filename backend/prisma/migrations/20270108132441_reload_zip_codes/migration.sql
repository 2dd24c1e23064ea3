-- `npm run db:migrate` loads the gazetteer when no ZIP code is stored, and so adds the territories'.
DELETE FROM "Place" WHERE precision = 'zip';
