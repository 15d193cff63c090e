import { cinemaSchema, instantSchema } from '@cinema/showtimes';
import * as z from 'zod/mini';

export const LANGUAGES = ['ko', 'en'] as const;

export const favouriteCinemaSchema = z.object({ cinema: cinemaSchema, addedAt: instantSchema });

export const adConsentSchema = z.enum(['unknown', 'granted', 'denied']);

export type Language = (typeof LANGUAGES)[number];
export type AdConsent = z.infer<typeof adConsentSchema>;
