import { useState } from 'react';
import { useSendStepUpCode } from '../api/stepUp';
import { StepUpSheet } from '../components/security/StepUpSheet';

/**
 * Returns `{ runWithStepUp, stepUpSheet }`; render `stepUpSheet` in the screen.
 * `runWithStepUp(sendChange)` calls `sendChange()`. If the API demands a fresh code, it asks for
 * one and calls `sendChange()` again. It settles as `sendChange` does, or resolves to undefined
 * when the user closes the sheet.
 */
export function useStepUp() {
  const sendCode = useSendStepUpCode();
  const [prompt, setPrompt] = useState(null);

  async function promptForCode() {
    const delivery = await sendCode.mutateAsync();
    const isConfirmed = await new Promise((resolve) => setPrompt({ delivery, resolve }));
    setPrompt(null);
    return isConfirmed;
  }

  async function runWithStepUp(sendChange) {
    try {
      return await sendChange();
    } catch (error) {
      if (error.code !== 'step_up_required') throw error;
    }
    return (await promptForCode()) ? sendChange() : undefined;
  }

  return {
    runWithStepUp,
    stepUpSheet: prompt && <StepUpSheet delivery={prompt.delivery} onClosed={prompt.resolve} />,
  };
}
