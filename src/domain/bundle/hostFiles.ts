import { z } from 'zod';
import { versionSchema } from './version';

/** `version.json`. The bundle must be a file beside it, not an address. */
export const versionFileSchema = z.object({
  version: versionSchema,
  bundle: z.string().regex(/^\w[\w.+-]*$/),
});

const zoom = z.number().int().min(0).max(22);

/** `map-pack.json`. Reversed zooms or a bad style address crash iOS. */
export const mapPackFileSchema = z
  .object({
    styleUrl: z
      .string()
      .regex(/^(mapbox:\/\/styles|https:\/)\/[\w.~:/?&=+-]+$/),
    minZoom: zoom,
    maxZoom: zoom,
    labelFont: z.union([
      z.array(z.string().min(1)).min(1),
      z
        .string()
        .min(1)
        .transform((fonts) => fonts.split(/\s*,\s*/)),
    ]),
  })
  .refine((file) => file.minZoom <= file.maxZoom);

export type VersionFile = z.output<typeof versionFileSchema>;
export type MapPackFile = z.output<typeof mapPackFileSchema>;

export const DEFAULT_MAP_PACK_FILE: MapPackFile = {
  styleUrl: 'mapbox://styles/mapbox/streets-v12',
  minZoom: 11,
  maxZoom: 16,
  labelFont: ['DIN Pro Medium', 'Arial Unicode MS Regular'],
};
