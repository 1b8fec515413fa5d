import { Asset } from 'expo-asset';

import { SCENES, SPRITES } from '../src/constants/art';

/** A phone bundles the art. The browser fetches it, so it must hold every picture before it goes offline. */
export function preloadArt(): void {
  const sceneIds = Object.values(SCENES).flatMap(({ growing, dormant }) => [growing, dormant]);
  for (const assetId of [...Object.values(SPRITES), ...sceneIds]) {
    const image = new Image();
    image.hidden = true;
    image.src = Asset.fromModule(assetId).uri;
    document.body.append(image);
  }
}
