import { createRequire } from 'node:module';
import path from 'node:path';
import { PALETTES } from '@stowhood/domain/palette';
import { Eta } from 'eta';
import express from 'express';
import { HOSTED_FORMS } from './hosted-forms.js';

const INTER_PACKAGE_PATH = createRequire(import.meta.url).resolve('@fontsource/inter/package.json');
const eta = new Eta({ views: path.join(import.meta.dirname, 'views') });

/** The pages on which a member enters a card or a bank account. */
export function createHostedPagesRouter(sandbox) {
  const router = express.Router();
  router.use('/assets/inter', express.static(path.dirname(INTER_PACKAGE_PATH)));
  router.use('/assets', express.static(path.join(import.meta.dirname, 'public')));

  router.get('/:id', ({ params }, response) => {
    response.send(renderSetupPage(sandbox.getSetup(params.id)));
  });

  router.post('/:id', express.urlencoded(), async (request, response) => {
    const { params, query, body: values = {} } = request;
    const setup = sandbox.getSetup(params.id);
    if (setup.status !== 'open') {
      response.status(409).send(renderSetupPage(setup));
      return;
    }
    const { error, behavior, expiry } = values.behavior
      ? { behavior: values.behavior }
      : HOSTED_FORMS[setup.kind].readForm(values, sandbox.clock.now());
    if (error) {
      response.status(422).send(renderSetupPage(setup, values, error));
      return;
    }
    await sandbox.completeSetup(setup.id, { behavior, expiry });
    if (query.display === 'popup') response.send(renderSetupPage(sandbox.getSetup(setup.id)));
    else response.redirect(303, setup.returnUrl);
  });

  return router;
}

function renderSetupPage(setup, values = {}, error = {}) {
  const form = HOSTED_FORMS[setup.kind];
  return eta.render('setup', { ...form, setup, values, error, palettes: PALETTES });
}
