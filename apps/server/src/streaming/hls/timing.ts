// The fixed durations of a live playlist. Players forbid changing them once it has started.
/** A whole number of frames at 5, 10, 15, 20, 25 and 30 frames a second. */
export const PART_MS = 200;
/** HLS lets a part fall 15% short of its target. */
export const SHORTEST_PART_MS = PART_MS * 0.85;
export const PART_HOLD_BACK_MS = 3 * PART_MS;

/** Room for real recorders' 7 s between key frames, and for x264's default of 10 s. */
export const TARGET_DURATION_S = 10;
/** Anything that still rounds to the target. */
export const LONGEST_SEGMENT_MS = TARGET_DURATION_S * 1000 + 400;
export const SHORTEST_SEGMENT_MS = 900;

/** Apple asks for at least six segments, and HLS for three target durations. */
export const WINDOW_SEGMENTS = 6;
export const WINDOW_MS = 45_000;
/** How long a blocking request may be held. */
export const LONGEST_WAIT_MS = 3 * TARGET_DURATION_S * 1000;
