import { GatewayClient } from '../integrations/gateway-client.js';
import { CONTRACT_CHECKS } from './contract-checks.js';

/** Runs every contract check against the gateway in `settings`. Resolves to `[{ name, error? }]`. */
export async function checkGateway(settings) {
  const gateway = new GatewayClient(settings);
  const results = [];
  for (const [name, runCheck] of Object.entries(CONTRACT_CHECKS)) {
    try {
      await runCheck(gateway, settings);
      results.push({ name });
    } catch (error) {
      results.push({ name, error });
    }
  }
  return results;
}
