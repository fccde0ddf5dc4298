import { z } from 'zod';

const percent = z.number().min(0).max(100).transform(Math.round);

/** Only the hardware version decides the handshake; the rest may be missing. */
export const helloSchema = z.object({
  hw: z.number(),
  fw: z.string().catch(''),
  bat: percent.nullable().catch(null),
});
export type Hello = z.infer<typeof helloSchema>;

export const batterySchema = z.object({ bat: percent });

/** A distance alone is still worth a warning. */
export const obstacleSchema = z.object({ type: z.string().catch(''), cm: z.number().min(0) });
export type ObstacleReport = z.infer<typeof obstacleSchema>;
