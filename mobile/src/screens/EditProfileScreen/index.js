import { ACCOUNT_RULES } from '@stowhood/domain/account';
import { validateText } from '@stowhood/domain/field-rules';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useCurrentUser, useUpdateMe } from '../../api/me';
import { applyFieldErrors } from '../../components/form/applyFieldErrors';
import { AvatarField } from '../../components/form/AvatarField';
import { CityField } from '../../components/form/CityField';
import { FormTextField } from '../../components/form/FormTextField';
import { SubmitBar } from '../../components/form/SubmitBar';
import { Screen } from '../../components/layout/Screen';
import { showToast } from '../../components/overlay/Toast';
import { Notice } from '../../components/ui/Notice';
import { useAvatarUpload } from '../../hooks/useAvatarUpload';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';

function describeMissingInput(values, isUploading) {
  const errors = Object.entries(values).map(([name, text]) =>
    validateText(text, ACCOUNT_RULES[name]),
  );
  return errors.find(Boolean) ?? (isUploading ? 'Your photo is still uploading.' : undefined);
}

export function EditProfileScreen({ navigation }) {
  const user = useCurrentUser();
  const updateMe = useUpdateMe();
  const avatarUpload = useAvatarUpload();
  const [isPhotoRemoved, setIsPhotoRemoved] = useState(false);
  const form = useForm({
    mode: 'onTouched',
    defaultValues: { displayName: user.displayName, city: user.city, bio: user.bio ?? '' },
  });
  const values = useWatch({ control: form.control });
  const savedPhotoUrl = isPhotoRemoved ? null : user.photoUrl;
  const hasChanges = form.formState.isDirty || isPhotoRemoved || Boolean(avatarUpload.previewUrl);
  const allowLeaving = useConfirmDiscard(hasChanges);

  function removePhoto() {
    avatarUpload.reset();
    setIsPhotoRemoved(Boolean(user.photoUrl));
  }

  const submit = form.handleSubmit(({ displayName, city, bio }) => {
    const changes = {
      displayName: displayName.trim(),
      city: city.trim(),
      bio: bio.trim() || null,
      photoId: avatarUpload.photoId ?? (isPhotoRemoved ? null : undefined),
    };
    updateMe.mutate(changes, {
      onError: (error) => applyFieldErrors(form, error),
      onSuccess() {
        allowLeaving();
        showToast('Profile saved');
        navigation.goBack();
      },
    });
  });

  return (
    <Screen
      title="Edit profile"
      footer={
        <SubmitBar
          label="Save"
          missing={describeMissingInput(values, avatarUpload.isUploading)}
          error={updateMe.error}
          isDisabled={!hasChanges}
          isLoading={updateMe.isPending}
          onPress={submit}
        />
      }
    >
      <AvatarField
        name={values.displayName}
        photoUrl={savedPhotoUrl}
        upload={avatarUpload}
        onRemove={removePhoto}
      />
      <FormTextField
        control={form.control}
        name="displayName"
        rule={ACCOUNT_RULES.displayName}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
      />
      <CityField control={form.control} />
      <FormTextField
        control={form.control}
        name="bio"
        rule={ACCOUNT_RULES.bio}
        placeholder="How long have you lived here? What do you store or host?"
        multiline
      />
      <Notice
        icon="eye"
        message="Every member can see this. They never see your e-mail address or phone number."
      />
    </Screen>
  );
}
