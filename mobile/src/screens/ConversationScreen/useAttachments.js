import { useState } from 'react';
import { showToast } from '../../components/overlay/Toast';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { enqueuePhoto, useOutboxFiles } from '../../outbox/outboxPhotos';

const MAX_ATTACHMENT_COUNT = 10;

/** The photos picked for the next send. Each becomes a message of its own. */
export function useAttachments(conversationId) {
  const pickPhotos = usePhotoPicker();
  const files = useOutboxFiles();
  const [assets, setAssets] = useState([]);

  async function pickAssets() {
    const limit = MAX_ATTACHMENT_COUNT - assets.length;
    if (limit === 0) {
      showToast(`You can send ${MAX_ATTACHMENT_COUNT} photos at a time.`, { tone: 'info' });
      return;
    }
    const pickedAssets = await pickPhotos({ limit });
    setAssets((current) => [...current, ...pickedAssets]);
  }

  function removeAsset(asset) {
    setAssets((current) => current.filter((other) => other !== asset));
  }

  async function enqueueAssets() {
    setAssets([]);
    for (const asset of assets) await enqueuePhoto(files, conversationId, asset);
  }

  return { assets, pickAssets, removeAsset, enqueueAssets };
}
