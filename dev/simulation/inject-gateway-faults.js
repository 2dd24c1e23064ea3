const FAULT_WEIGHTS = [
  { weight: 85, value: undefined },
  { weight: 5, value: 'slow' },
  { weight: 5, value: 'server_error' },
  { weight: 5, value: 'lost_reply' },
];

/** `random` is a seeded faker. The faults last until `sandbox.resetFaults()`. */
export function injectGatewayFaults(sandbox, random) {
  sandbox.slowDelayMs = 20;
  sandbox.chooseFault = () => random.helpers.weightedArrayElement(FAULT_WEIGHTS);
}
