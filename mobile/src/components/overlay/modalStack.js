import { createContext } from 'react';
import { create } from 'zustand';

const ROOT_LAYER_ID = 'root';

/** The id of the native modal that contains the caller, or ROOT_LAYER_ID. */
export const LayerContext = createContext(ROOT_LAYER_ID);

export const useModalStack = create(() => ({ layerIds: [ROOT_LAYER_ID] }));

/** Adds `layerId` only while `parentId` is on top: iOS presents one modal per view controller. */
export function pushLayer(layerId, parentId) {
  const { layerIds } = useModalStack.getState();
  if (layerIds.at(-1) === parentId) useModalStack.setState({ layerIds: [...layerIds, layerId] });
}

export function removeLayer(layerId) {
  useModalStack.setState(({ layerIds }) => ({ layerIds: layerIds.filter((id) => id !== layerId) }));
}

export function useIsTopLayer(layerId) {
  return useModalStack(({ layerIds }) => layerIds.at(-1) === layerId);
}
