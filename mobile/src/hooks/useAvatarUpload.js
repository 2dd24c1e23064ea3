import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useUploadPhoto } from '../api/photos';
import { usePhotoPicker } from './usePhotoPicker';

/** Picks and uploads a profile photo for an AvatarField. `photoId` is set once it is stored. */
export function useAvatarUpload() {
  const pickPhotos = usePhotoPicker();
  const uploadPhoto = useUploadPhoto();
  const [progress, setProgress] = useState(0);
  const upload = useMutation({
    mutationFn: (asset) => uploadPhoto({ asset, purpose: 'profile', onProgress: setProgress }),
    onMutate: () => setProgress(0),
  });

  async function choosePhoto() {
    const [asset] = await pickPhotos();
    if (asset) upload.mutate(asset);
  }

  return {
    choosePhoto,
    retry: () => upload.mutate(upload.variables),
    reset: upload.reset,
    photoId: upload.data?.id,
    previewUrl: upload.isError ? undefined : upload.variables?.uri,
    isUploading: upload.isPending,
    progress,
    error: upload.error,
  };
}
