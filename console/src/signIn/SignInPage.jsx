import { Box, Button, Card, CssBaseline, Stack, Typography } from '@mui/material';
import { ACCOUNT_RULES, CODE_LENGTH } from '@stowhood/domain/account';
import { useState } from 'react';
import { useLogin } from 'react-admin';
import { postStaffJson } from '../api/client';
import { RuleTextInput } from '../components/inputs';
import { RequestForm } from '../components/RequestForm';
import { Logo } from '../layout/Logo';

const CODE_INPUT_PROPS = {
  source: 'code',
  rule: ACCOUNT_RULES.code,
  autoComplete: 'one-time-code',
  parse: (text) => text.replace(/\D/g, '').slice(0, CODE_LENGTH),
  slotProps: { htmlInput: { inputMode: 'numeric' } },
  sx: { '& input': { fontSize: 20, fontWeight: 600, letterSpacing: '0.4em', py: 1.5 } },
};

export function SignInPage() {
  const [attempt, setAttempt] = useState({});
  const step = useSignInStep(attempt, setAttempt);
  return (
    <Box component="main" sx={{ minHeight: '100dvh', display: 'grid', placeItems: 'center', p: 2 }}>
      <CssBaseline enableColorScheme />
      <Card sx={{ width: '100%', maxWidth: 420, p: 4 }}>
        <Logo />
        <Typography variant="h1" sx={{ mt: 4, mb: 1 }}>
          {step.title}
        </Typography>
        <Typography color="textSecondary" sx={{ mb: 2 }}>
          {step.hint}
        </Typography>
        <RequestForm
          key={step.title}
          sendRequest={step.sendRequest}
          renderButtons={(isPending) => (
            <Stack spacing={1}>
              <Button type="submit" variant="contained" loading={isPending} sx={{ height: 48 }}>
                {step.buttonLabel}
              </Button>
              {attempt.email && <Button onClick={() => setAttempt({})}>Start again</Button>}
            </Stack>
          )}
        >
          <RuleTextInput {...step.inputProps} autoFocus />
        </RequestForm>
      </Card>
    </Box>
  );
}

function useSignInStep({ email, challengeToken }, setAttempt) {
  const signIn = useLogin();
  if (!email) {
    return {
      title: 'Sign in',
      hint: 'You’ll need a code from your inbox and one from your authenticator app.',
      buttonLabel: 'Send code',
      inputProps: {
        source: 'email',
        rule: ACCOUNT_RULES.email,
        type: 'email',
        autoComplete: 'email',
      },
      async sendRequest(values) {
        await postStaffJson('auth/code', values);
        setAttempt(values);
      },
    };
  }
  if (!challengeToken) {
    return {
      title: 'Check your inbox',
      hint: `We sent a ${CODE_LENGTH}-digit code to ${email}.`,
      buttonLabel: 'Continue',
      inputProps: { ...CODE_INPUT_PROPS, label: 'E-mail code' },
      async sendRequest({ code }) {
        setAttempt({ email, ...(await postStaffJson('auth/challenge', { email, code })) });
      },
    };
  }
  return {
    title: 'One more code',
    hint: 'Enter the code that your authenticator app shows for Stowhood.',
    buttonLabel: 'Sign in',
    inputProps: { ...CODE_INPUT_PROPS, label: 'Authenticator code' },
    sendRequest: ({ code }) => signIn({ challengeToken, code }),
  };
}
