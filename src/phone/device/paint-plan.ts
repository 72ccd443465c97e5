import { xor } from 'es-toolkit';
import type { PaintPlan, Scene, SceneLayer } from 'stream-engine';
import { isCameraLayer } from '../../stream/scene';

export function listStillLayers({ layers }: Scene): SceneLayer[] {
  return layers.filter(({ isHiddenWhenFrozen }) => !isHiddenWhenFrozen);
}

/** A lone web layer that fills the frame, such as the privacy card, can be copied without the GPU. */
function findReplacementLayer(scene: Scene): SceneLayer | undefined {
  const [layer, ...otherLayers] = listStillLayers(scene);
  if (!layer || otherLayers.length > 0 || isCameraLayer(layer)) return undefined;
  return layer.frame.width === scene.widthPx && layer.frame.height === scene.heightPx ? layer : undefined;
}

/** iOS cannot repaint in the background, so a still frame is dropped as soon as its sources are not the scene's. */
export function createPaintPlan(scene: Scene, previousScene: Scene | undefined): PaintPlan {
  const listSourceIds = (value: Scene): string[] => listStillLayers(value).map(({ sourceId }) => sourceId);
  return {
    mainSourceId: scene.layers.find(isCameraLayer)?.sourceId,
    // After a JavaScript reload, the painter holds a frame of an unknown scene.
    replacesFrame: !previousScene || xor(listSourceIds(scene), listSourceIds(previousScene)).length > 0,
    replacementSourceId: findReplacementLayer(scene)?.sourceId,
  };
}
