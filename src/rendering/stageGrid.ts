/** The spacing of the mat lines behind the editor and the preview. */
export const STAGE_CELL_SIZE_DP = 24;
