import { z } from "zod";
import { freeText } from "../input/fields.js";

export const CANDIDATE_NOTE_LENGTH = 300;
export const MAX_SAVED_CANDIDATES = 500;

/** Saving a candidate again without a `note` keeps the earlier note. */
export const savedCandidateSchema = z.object({ note: freeText(CANDIDATE_NOTE_LENGTH).optional() });
