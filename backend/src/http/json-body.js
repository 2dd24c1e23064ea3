import express from 'express';
import { ValidationError } from './api-errors.js';

const MAX_BODY_SIZE = '64kb';
const MAX_BODY_DEPTH = 8;

/** Parses JSON within the size and depth limits. `request.rawBody` is kept for signature checks. */
export function createJsonBodyMiddleware() {
  const parseJson = express.json({
    limit: MAX_BODY_SIZE,
    verify: (request, _response, rawBody) => {
      request.rawBody = rawBody;
    },
  });
  return [parseJson, checkBodyShape];
}

function checkBodyShape({ body }, _response, next) {
  if (Array.isArray(body)) throw new ValidationError({ body: 'The body must be a JSON object.' });
  if (exceedsDepth(body, MAX_BODY_DEPTH)) {
    throw new ValidationError({ body: `The body can nest at most ${MAX_BODY_DEPTH} levels deep.` });
  }
  next();
}

function exceedsDepth(value, maxDepth) {
  if (typeof value !== 'object' || value === null) return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}
