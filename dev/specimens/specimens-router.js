import { DOCUMENT_TYPES, IDENTITY_IMAGE_LABELS } from '@stowhood/domain/identity';
import express from 'express';
import {
  createHolder,
  generateDocumentNumber,
  renderSpecimenImage,
  SPECIMENS,
} from './specimens.js';

const DOCUMENT_NUMBER_PATTERN = /^X\d{8}$/;

function listImageKinds(name) {
  if (!Object.hasOwn(SPECIMENS, name)) return [];
  return [...DOCUMENT_TYPES[SPECIMENS[name].documentType].imageKinds, 'selfie'];
}

// The links of one specimen share a number, so that its front matches its barcode.
function describeSpecimen(name) {
  const number = generateDocumentNumber();
  const images = listImageKinds(name).map((kind) => ({
    kind,
    label: IDENTITY_IMAGE_LABELS[kind],
    url: `/specimens/${name}/${kind}.jpg?number=${number}`,
  }));
  return { name, label: SPECIMENS[name].label, images };
}

/**
 * Lists and serves the specimen IDs. Each listing, and each download without a `number`, has a new
 * document number, so that two members do not share a document by accident.
 */
export function createSpecimensRouter(clock) {
  const router = express.Router();

  router.get('/api/specimens', (_request, response) => {
    response.json({ items: Object.keys(SPECIMENS).map(describeSpecimen) });
  });

  router.get('/specimens/:name/:kind.jpg', async ({ params, query }, response) => {
    const { name, kind } = params;
    const documentNumber = query.number ?? generateDocumentNumber();
    if (!listImageKinds(name).includes(kind) || !DOCUMENT_NUMBER_PATTERN.test(documentNumber)) {
      response.sendStatus(404);
      return;
    }
    const holder = createHolder(name, clock.now(), { documentNumber });
    response.attachment(`specimen-${name}-${kind}.jpg`).set('Cache-Control', 'no-store');
    response.send(await renderSpecimenImage(name, kind, holder));
  });

  return router;
}
