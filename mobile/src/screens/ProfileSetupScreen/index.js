import { ACCOUNT_RULES } from '@stowhood/domain/account';
import { validateText } from '@stowhood/domain/field-rules';
import { useForm, useWatch } from 'react-hook-form';
import { signOut } from '../../api/auth';
import { useCurrentUser, useUpdateMe } from '../../api/me';
import { applyFieldErrors } from '../../components/form/applyFieldErrors';
import { AvatarField } from '../../components/form/AvatarField';
import { CityField } from '../../components/form/CityField';
import { FormTextField } from '../../components/form/FormTextField';
import { SubmitBar } from '../../components/form/SubmitBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenIntro } from '../../components/layout/ScreenIntro';
import { TermsAgreement } from '../../components/legal/TermsAgreement';
import { useDialog } from '../../components/overlay/useDialog';
import { useAvatarUpload } from '../../hooks/useAvatarUpload';

function describeMissingInput({ displayName, city, acceptTerms }, isUploading) {
  if (validateText(displayName, ACCOUNT_RULES.displayName)) return 'Enter your name to continue.';
  if (validateText(city, ACCOUNT_RULES.city)) return 'Enter your city to continue.';
  if (!acceptTerms) return 'Accept the terms to continue.';
  return isUploading ? 'Your photo is still uploading.' : undefined;
}

export function ProfileSetupScreen() {
  const user = useCurrentUser();
  const dialog = useDialog();
  const updateMe = useUpdateMe();
  const avatarUpload = useAvatarUpload();
  const form = useForm({
    mode: 'onTouched',
    defaultValues: {
      displayName: user.displayName ?? '',
      city: user.city ?? '',
      acceptTerms: false,
    },
  });
  const values = useWatch({ control: form.control });

  const submit = form.handleSubmit(({ displayName, city, acceptTerms }) => {
    updateMe.mutate(
      {
        displayName: displayName.trim(),
        city: city.trim(),
        photoId: avatarUpload.photoId,
        acceptTerms,
      },
      { onError: (error) => applyFieldErrors(form, error) },
    );
  });

  async function confirmSignOut() {
    const isConfirmed = await dialog.confirm({
      title: 'Leave without a profile?',
      message: 'You’ll be signed out, and what you entered here won’t be saved.',
      confirmLabel: 'Sign out',
      cancelLabel: 'Keep going',
    });
    if (isConfirmed) await signOut();
  }

  return (
    <Screen
      title="Profile setup"
      onBack={confirmSignOut}
      footer={
        <SubmitBar
          label="Continue"
          missing={describeMissingInput(values, avatarUpload.isUploading)}
          error={updateMe.error}
          isLoading={updateMe.isPending}
          onPress={submit}
        />
      }
    >
      <ScreenIntro title="Meet the neighbors" message="This is how hosts and renters see you." />
      <AvatarField name={values.displayName} photoUrl={user.photoUrl} upload={avatarUpload} />
      <FormTextField
        control={form.control}
        name="displayName"
        rule={ACCOUNT_RULES.displayName}
        icon="person-outline"
        placeholder="What people call you"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('city')}
      />
      <CityField control={form.control} />
      <TermsAgreement
        value={values.acceptTerms}
        onChange={(isAccepted) => form.setValue('acceptTerms', isAccepted)}
      />
    </Screen>
  );
}
