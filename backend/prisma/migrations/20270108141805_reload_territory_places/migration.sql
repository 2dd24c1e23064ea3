-- `npm run db:migrate` then reloads them, with Puerto Rico's coordinates and Guam's names corrected.
DELETE FROM "Place" WHERE precision = 'zip' OR (precision = 'town' AND label LIKE '%, GU');
