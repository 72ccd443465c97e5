import { z } from 'zod';
import { type Graphic, graphicTextSchema, pickedImageSchema } from '../../stream/graphic/graphic';
import { FULL_AREA } from '../../stream/scene';
import { colors } from '../../ui/theme';

export const cardDesignSchema = z.object({ text: graphicTextSchema, image: pickedImageSchema.nullable() });

export type CardDesign = z.infer<typeof cardDesignSchema>;

const PAUSE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="240" height="280"><path d="M0 0h80v280H0zm160 0h80v280h-80z" fill="${colors.accent}"/></svg>`;
const PAUSE_ICON = {
  dataUrl: `data:image/svg+xml,${encodeURIComponent(PAUSE_SVG)}`,
  area: { x: 0.44, y: 0.31, width: 0.12, height: 0.14 },
};
const TEXT_AREA_UNDER_ICON = { x: 0.15, y: 0.49, width: 0.7, height: 0.2 };
const TEXT_AREA_ON_IMAGE = { x: 0.08, y: 0.78, width: 0.84, height: 0.15 };

export function createCardGraphic({ text, image }: CardDesign): Graphic {
  return {
    backgroundColor: colors.surface,
    image: image ? { dataUrl: image.dataUrl, area: FULL_AREA } : PAUSE_ICON,
    text: { value: text, color: colors.text, area: image ? TEXT_AREA_ON_IMAGE : TEXT_AREA_UNDER_ICON },
  };
}
