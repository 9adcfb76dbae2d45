import { z } from 'zod';
import { GENERA, type Genus } from './genera';
import { GRID_LEVELS, type BoundingBox, type GridLevel } from './grid';

const genusSchema = z.enum(GENERA);
const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);

export const gridLevelSchema = z.literal(GRID_LEVELS);

export const boundingBoxSchema = z
  .object({
    south: latitudeSchema,
    west: longitudeSchema,
    north: latitudeSchema,
    east: longitudeSchema,
  })
  .refine(({ south, north }) => south < north, 'south must be less than north')
  .refine(({ west, east }) => west !== east, 'west must differ from east');

/** The body of `POST /reports`. It is strict, so nothing else about the sender can be attached. */
export const reportSchema = z.strictObject({
  cellCentreLat: latitudeSchema,
  cellCentreLon: longitudeSchema,
  date: z.iso.date(),
  genus: genusSchema.optional(),
});
export type Report = z.infer<typeof reportSchema>;

export interface CellsQuery {
  bbox: BoundingBox;
  gridLevel: GridLevel;
  genus?: Genus;
}

const BBOX_PATTERN = /^(-?\d+(\.\d+)?,){3}-?\d+(\.\d+)?$/;

/** Parses the query string of `GET /cells`. formatCellsQuery is its inverse. */
export const cellsQuerySchema = z.strictObject({
  bbox: z
    .string()
    .regex(BBOX_PATTERN, 'expected south,west,north,east in decimal degrees')
    .transform((text): unknown => {
      const [south, west, north, east] = text.split(',').map(Number);
      return { south, west, north, east };
    })
    .pipe(boundingBoxSchema),
  gridLevel: z
    .string()
    .regex(/^\d$/, 'expected an integer from 0 to 5')
    .transform(Number)
    .pipe(gridLevelSchema)
    .default(0),
  genus: genusSchema.optional(),
});

/** The query string of `GET /cells`, without the `?`. Equal queries give equal strings. */
export function formatCellsQuery({ bbox, gridLevel, genus }: CellsQuery): string {
  const edges = [bbox.south, bbox.west, bbox.north, bbox.east];
  const query = `bbox=${edges.map((edge) => Number(edge.toFixed(6))).join(',')}&gridLevel=${gridLevel}`;
  return genus ? `${query}&genus=${genus}` : query;
}

export const sightingCellSchema = z.object({
  /** `{latIndex}_{lonIndex}` at the requested gridLevel. */
  cellId: z.string().regex(/^-?\d+_-?\d+$/),
  count: z.int().positive(),
  /** In the order of GENERA. Empty when no report in the cell names a genus. */
  genera: z.array(genusSchema),
  /** Above gridLevel 0 only: the mean position of the reports. A cell's centre can be at sea. */
  meanLat: latitudeSchema.optional(),
  meanLon: longitudeSchema.optional(),
});
export type SightingCell = z.infer<typeof sightingCellSchema>;

export const cellsResponseSchema = z.object({ cells: z.array(sightingCellSchema) });
export type CellsResponse = z.infer<typeof cellsResponseSchema>;

/** The body of every error response. A 422 names the rejected `field`. */
export interface ErrorResponse {
  message: string;
  field?: string;
}
