import { z } from 'zod';

import { MAX_PUBLISH_ROW_COUNT, textSchema } from './common';
import { MAX_SHIFT_LABEL_LENGTH } from './shift';

/** The coordinates of a roster location, and the radius within which a position is on site. */
export const workSiteSchema = z.object({
  location: textSchema.min(1).max(MAX_SHIFT_LABEL_LENGTH),
  lat: z.number().min(-90, 'is less than -90').max(90),
  lng: z.number().min(-180, 'is less than -180').max(180),
  radiusM: z
    .int('must be a whole number')
    .min(10, 'is less than 10')
    .max(100_000, 'is more than 100000'),
});
export type WorkSite = z.infer<typeof workSiteSchema>;

export const publishedWorkSiteSchema = workSiteSchema
  .extend({ removed: z.boolean().optional() })
  // Desktop systems export an unknown position as 0, 0, which would flag every clock event.
  .refine(({ lat, lng }) => lat !== 0 || lng !== 0, {
    path: ['lat'],
    error: 'must not be 0 when the longitude is also 0',
  });
export type PublishedWorkSite = z.infer<typeof publishedWorkSiteSchema>;

export const workSitesPublishSchema = z.object({
  workSites: z.array(publishedWorkSiteSchema).max(MAX_PUBLISH_ROW_COUNT),
});
export type WorkSitesPublish = z.infer<typeof workSitesPublishSchema>;
